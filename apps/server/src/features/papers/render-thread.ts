import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { drawPaper } from './draw-paper.ts';
import { registerFonts } from './fonts.ts';
import type { Paper } from './paper.ts';

/** The task of the thread pool in `create-pdf.ts`. */
export default function renderPaper(paper: Paper): Promise<Uint8Array> {
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: paper.language,
    displayTitle: true,
    info: { Title: paper.title, Author: paper.supplierName, CreationDate: paper.createdAt },
  });
  registerFonts(document);
  drawPaper(document, paper);
  document.end();
  return buffer(document);
}
