import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { CoreAdapters } from '../adapters';
import type { PdfDocument, Printer } from './printer';

const getReportDirectory = () => new Directory(Paths.cache, 'reports');

function deleteSharedPdf(): void {
  const directory = getReportDirectory();
  if (directory.exists) directory.delete();
}

async function sharePdf({ html, fileName, page }: PdfDocument): Promise<void> {
  const { width, height, margin } = page;
  // iOS takes its margins from this option, and Android from the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins });

  deleteSharedPdf();
  const directory = getReportDirectory();
  directory.create();
  // expo-print names its file with a UUID, which the recipient would see.
  const namedFile = new File(directory, fileName);
  await new File(uri).move(namedFile);
  // The file stays, because on Android the receiving app can read it after this call resolves.
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export function createNativePrinter(_core: CoreAdapters): Printer {
  return { sharePdf, deleteSharedPdf };
}
