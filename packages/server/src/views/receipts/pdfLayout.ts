// An A4 page of rows and cells. Positions and sizes are in points.
import PDFDocument from 'pdfkit';
import { FONT_FILES } from '../fontFiles.js';

const PAGE_MARGIN = 56;
export const CONTENT_WIDTH = 483;

const TEXT_STYLES = {
  brand: { font: FONT_FILES.bold, size: 26, color: '#0761e0' },
  title: { font: FONT_FILES.bold, size: 26, color: '#1c1c1c' },
  total: { font: FONT_FILES.bold, size: 14, color: '#1c1c1c' },
  strong: { font: FONT_FILES.bold, size: 11, color: '#1c1c1c' },
  body: { font: FONT_FILES.regular, size: 11, color: '#1c1c1c' },
  secondary: { font: FONT_FILES.regular, size: 10, color: '#66666b' },
  section: { font: FONT_FILES.bold, size: 8.5, color: '#66666b' },
};

type TextStyle = keyof typeof TEXT_STYLES;

export interface Cell {
  text: string;
  left: number;
  width: number;
  align?: 'left' | 'right';
  /** Overrides the row's style. */
  style?: TextStyle;
}

export function createPdfDocument(title: string, language: string) {
  return new PDFDocument({
    size: 'A4',
    margin: PAGE_MARGIN,
    font: FONT_FILES.regular,
    lang: language,
    info: { Title: title },
  });
}

/** Draws the cells side by side, and moves below the tallest. */
export function drawRow(
  document: PDFKit.PDFDocument,
  rowStyle: TextStyle,
  cells: Cell[],
  marginBottom = 4
): void {
  const top = document.y;
  let bottom = top;
  for (const { text, left, width, align, style = rowStyle } of cells) {
    const { font, size, color } = TEXT_STYLES[style];
    const content = style === 'section' ? text.toUpperCase() : text;
    document.font(font).fontSize(size).fillColor(color);
    document.text(content, PAGE_MARGIN + left, top, { width, align });
    bottom = Math.max(bottom, document.y);
  }
  document.y = bottom + marginBottom;
}

export function drawDivider(document: PDFKit.PDFDocument): void {
  const y = document.y + 4;
  document
    .moveTo(PAGE_MARGIN, y)
    .lineTo(PAGE_MARGIN + CONTENT_WIDTH, y)
    .lineWidth(0.75)
    .stroke('#d8d8de');
  document.y = y + 10;
}
