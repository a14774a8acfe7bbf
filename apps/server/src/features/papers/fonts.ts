import { readFileSync } from 'node:fs';

/** What Korean names and addresses use and Pretendard lacks: Hanja, and symbols such as ⓐ and ㈎. */
const FALLBACK_CHARACTERS = /[\p{Script=Han}⑴-⒇⒜-⒵ⓐ-ⓩ㈀-㈛㉠-㉻]/u;

// In ems.
const PRETENDARD_ASCENT = 0.952;
const PRETENDARD_LINE_HEIGHT = 1.193;

const pretendardDirectory = new URL('../../../../../assets/fonts/', import.meta.url);
const notoDirectory = new URL('../fonts/', import.meta.resolve('@embedpdf/fonts-kr'));

const fontFiles = {
  regular: readFileSync(new URL('Pretendard-Regular.otf', pretendardDirectory)),
  bold: readFileSync(new URL('Pretendard-Bold.otf', pretendardDirectory)),
  regularFallback: readFileSync(new URL('NotoSansKR-Regular.otf', notoDirectory)),
  boldFallback: readFileSync(new URL('NotoSansKR-Bold.otf', notoDirectory)),
};

/** pdfkit parses and embeds a registered font only if the document uses it. */
export function registerFonts(document: PDFKit.PDFDocument): void {
  for (const [name, file] of Object.entries(fontFiles)) document.registerFont(name, file);
}

/**
 * Selects one font for the whole of `text`, since pdfkit has no fallback for single glyphs. Returns
 * the text options that give the fallback font Pretendard's baseline and line height.
 */
export function selectFont(
  document: PDFKit.PDFDocument,
  text: string,
  weight: 'regular' | 'bold',
  size: number,
): PDFKit.Mixins.TextOptions {
  if (!FALLBACK_CHARACTERS.test(text)) {
    document.font(weight, size);
    return {};
  }
  document.font(`${weight}Fallback`, size);
  return {
    baseline: -PRETENDARD_ASCENT * size,
    lineGap: PRETENDARD_LINE_HEIGHT * size - document.currentLineHeight(true),
  };
}
