export interface PrintableDocument {
  /** File name, including the `.pdf` extension. */
  name: string;
  /** A complete HTML document without scripts, laid out for landscape A4. */
  html: string;
}

export interface Printing {
  /** Opens the share sheet with a PDF on a phone, and the print dialog in a browser. */
  exportPdf(printable: PrintableDocument): Promise<void>;
}
