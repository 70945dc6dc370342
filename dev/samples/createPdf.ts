import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import type { SampleFile } from '../simulation/shareFiles';

/** `drawPages` adds the pages; the document starts with none. */
export async function createPdf(
  name: string,
  drawPages: (document: PDFKit.PDFDocument) => void,
  options: PDFKit.PDFDocumentOptions = {},
): Promise<SampleFile> {
  const document = new PdfDocument({ autoFirstPage: false, size: 'A4', ...options });
  drawPages(document);
  document.end();
  return { name, mimeType: 'application/pdf', buffer: await buffer(document) };
}
