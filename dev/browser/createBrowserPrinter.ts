import type { Printer } from '@/platform/printer/printer';

/** Passes each report to `printer`, then opens it in a new tab, where the browser can print it. */
export function createBrowserPrinter(printer: Printer): Printer {
  return {
    async sharePdf(document) {
      await printer.sharePdf(document);
      window.open(URL.createObjectURL(new Blob([document.html], { type: 'text/html' })));
    },
    deleteSharedPdf: () => printer.deleteSharedPdf(),
  };
}
