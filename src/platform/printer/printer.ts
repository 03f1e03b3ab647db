export interface PdfDocument {
  html: string;
  /** Includes the extension. */
  fileName: string;
  /** In points. */
  page: { width: number; height: number; margin: number };
}

export interface Printer {
  /** Renders `document` and opens the share sheet. Closing the sheet is not an error. */
  sharePdf(document: PdfDocument): Promise<void>;
  /** Removes the unencrypted file that `sharePdf` leaves for the receiving app. */
  deleteSharedPdf(): void;
}
