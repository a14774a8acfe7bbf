import { lightColors } from '@city-gas/palette';
import { selectFont } from './fonts.ts';
import type { Paper, PaperField, PaperRow, PaperTable } from './paper.ts';

type Document = PDFKit.PDFDocument;

// Lengths are in points, on an A4 page.
const PAGE_WIDTH = 595.28;
const MARGIN = 48;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const CONTENT_BOTTOM = 782;
const FOOTER_TOP = 798;
const HEADER_HEIGHT = 92;
const HEADLINE_HEIGHT = 76;
const FIELD_LABEL_WIDTH = 96;
const ROW_PADDING = 5;
const SECTION_GAP = 14;

// A paper's rules are thinner than a screen's, so they are darker.
const colors = { ...lightColors, rule: '#D5D8D4' };

interface Cell {
  text: string;
  /** Measured from the left margin. */
  left?: number;
  width?: number;
  size?: number;
  color?: string;
  isBold?: boolean;
  align?: 'center' | 'right';
}

/** Selects the cell's font and colour, and returns its text options. */
function applyCellStyle(document: Document, cell: Cell): PDFKit.Mixins.TextOptions {
  const { left = 0, width = CONTENT_WIDTH - left, size = 11, color = colors.text, align } = cell;
  const fontOptions = selectFont(document, cell.text, cell.isBold ? 'bold' : 'regular', size);
  document.fillColor(color);
  return { ...fontOptions, width, align };
}

function drawCell(document: Document, cell: Cell, top: number): void {
  document.text(cell.text, MARGIN + (cell.left ?? 0), top, applyCellStyle(document, cell));
}

/** Starts a new page unless `height` fits on the current one. */
function reserveHeight(document: Document, height: number): void {
  if (document.y + height <= CONTENT_BOTTOM) return;
  document.addPage();
  document.y = MARGIN;
}

function drawRow(document: Document, cells: Cell[], ruleColor?: string): void {
  const heights = cells.map((cell) =>
    document.heightOfString(cell.text, applyCellStyle(document, cell)),
  );
  const rowHeight = Math.max(...heights) + 2 * ROW_PADDING;
  reserveHeight(document, rowHeight);
  const top = document.y;
  for (const cell of cells) drawCell(document, cell, top + ROW_PADDING);
  document.y = top + rowHeight;
  if (ruleColor) document.rect(MARGIN, document.y, CONTENT_WIDTH, 0.6).fill(ruleColor);
}

function drawHeader(document: Document, { supplierName, title }: Paper): void {
  document.rect(0, 0, PAGE_WIDTH, HEADER_HEIGHT + 8).fill(colors.faceplate);
  document.rect(0, HEADER_HEIGHT, PAGE_WIDTH, 3).fill(colors.accent);
  document.rect(0, HEADER_HEIGHT + 6, PAGE_WIDTH, 3).fill(colors.accent);
  drawCell(document, { text: supplierName, size: 12, color: colors.accent, isBold: true }, 28);
  drawCell(document, { text: title, size: 22, color: colors.onFaceplate, isBold: true }, 48);
}

function drawHeadline(document: Document, { label, amount, remarks }: Paper['headline']): void {
  const top = HEADER_HEIGHT + 28;
  const inset = { left: 18, width: CONTENT_WIDTH - 36 };
  document.roundedRect(MARGIN, top, CONTENT_WIDTH, HEADLINE_HEIGHT, 6).fill(colors.surface);
  drawCell(document, { ...inset, text: label, color: colors.textMuted }, top + 14);
  drawCell(document, { ...inset, text: amount, size: 26, isBold: true }, top + 31);
  const remarksCell: Cell = { ...inset, text: remarks.join('\n'), size: 12, align: 'right' };
  const remarksHeight = document.heightOfString(
    remarksCell.text,
    applyCellStyle(document, remarksCell),
  );
  drawCell(document, remarksCell, top + (HEADLINE_HEIGHT - remarksHeight) / 2);
  document.y = top + HEADLINE_HEIGHT;
}

function drawSectionTitle(document: Document, title: string): void {
  document.y += SECTION_GAP;
  // Keeps the title on the same page as the section's first row.
  reserveHeight(document, 64);
  drawRow(document, [{ text: title, size: 13, isBold: true }], colors.text);
}

/** Pairs consecutive fields, except that a full-width field has a row of its own. */
function groupFieldsIntoRows(fields: PaperField[]): PaperField[][] {
  const rows: PaperField[][] = [];
  for (const field of fields.filter(({ value }) => value !== null)) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && !lastRow[0]?.isFullWidth && !field.isFullWidth)
      lastRow.push(field);
    else rows.push([field]);
  }
  return rows;
}

function drawFieldRow(document: Document, fields: PaperField[]): void {
  const columnWidth = CONTENT_WIDTH / fields.length;
  const cells = fields.flatMap(({ label, value }, index): Cell[] => {
    const left = index * columnWidth;
    return [
      { text: label, left, width: FIELD_LABEL_WIDTH, color: colors.textMuted },
      {
        text: value ?? '',
        left: left + FIELD_LABEL_WIDTH,
        width: columnWidth - FIELD_LABEL_WIDTH - 8,
      },
    ];
  });
  drawRow(document, cells, colors.rule);
}

function drawTable(document: Document, { title, rows, total }: PaperTable): void {
  const createCells = ({ label, detail = '', amount }: PaperRow, isBold = false): Cell[] => [
    { text: label, width: 128, isBold },
    { text: detail, left: 132, width: 270, color: colors.textMuted },
    { text: amount, left: 404, align: 'right', isBold },
  ];
  drawSectionTitle(document, title);
  for (const row of rows) drawRow(document, createCells(row), colors.rule);
  drawRow(document, createCells(total, true), colors.text);
}

function drawAttestation(
  document: Document,
  { attestation, issueDate, supplierName }: Paper,
): void {
  if (!attestation) return;
  document.y += SECTION_GAP;
  reserveHeight(document, 80);
  drawRow(document, [{ text: attestation, size: 13, align: 'center' }]);
  drawRow(document, [{ text: issueDate, color: colors.textMuted, align: 'center' }]);
  drawRow(document, [{ text: supplierName, size: 16, isBold: true, align: 'center' }]);
}

function drawFooters(document: Document, footer: string): void {
  const pageCount = document.bufferedPageRange().count;
  const style = { size: 9, color: colors.textMuted };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    drawCell(document, { ...style, text: footer, width: CONTENT_WIDTH - 40 }, FOOTER_TOP);
    const pageLabel = `${pageIndex + 1} / ${pageCount}`;
    drawCell(document, { ...style, text: pageLabel, align: 'right' }, FOOTER_TOP);
  }
}

/** `document` must buffer its pages, have no margins, and have its fonts registered. */
export function drawPaper(document: Document, paper: Paper): void {
  drawHeader(document, paper);
  drawHeadline(document, paper.headline);
  for (const { title, fields } of paper.fieldGroups) {
    drawSectionTitle(document, title);
    for (const row of groupFieldsIntoRows(fields)) drawFieldRow(document, row);
  }
  for (const table of paper.tables) {
    if (table.rows.length > 0) drawTable(document, table);
  }
  document.y += SECTION_GAP;
  for (const note of paper.notes) drawRow(document, [{ text: note }]);
  drawAttestation(document, paper);
  drawFooters(document, paper.footer);
}
