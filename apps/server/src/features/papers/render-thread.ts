import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { drawPaper } from './draw-paper.ts';
import type { Paper } from './paper.ts';

const fontDirectory = new URL('../../../../../assets/fonts/', import.meta.url);
const regularFont = readFileSync(new URL('Pretendard-Regular.otf', fontDirectory));
const boldFont = readFileSync(new URL('Pretendard-Bold.otf', fontDirectory));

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
  document.registerFont('regular', regularFont).registerFont('bold', boldFont);
  drawPaper(document, paper);
  document.end();
  return buffer(document);
}
