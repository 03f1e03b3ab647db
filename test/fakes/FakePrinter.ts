import type { Clock } from '@/platform/clock/clock';
import type { PdfDocument, Printer } from '@/platform/printer/printer';

export class FakePrinter implements Printer {
  sharedDocument: PdfDocument | null = null;
  /** While set, `sharePdf` rejects with it. */
  error: Error | null = null;

  constructor(readonly clock: Clock) {}

  async sharePdf(document: PdfDocument): Promise<void> {
    if (this.error) throw this.error;
    this.sharedDocument = document;
  }

  deleteSharedPdf(): void {
    this.sharedDocument = null;
  }
}
