// An A4 page of rows and cells. Positions and sizes are in points.
import { openSync, type Font } from 'fontkit';
import PDFDocument from 'pdfkit';
import { FONT_FILES } from '../fontFiles.js';

const PAGE_MARGIN = 56;
export const CONTENT_WIDTH = 483;

// Opened once: given a path, PDFKit decodes Inter's large kerning and ligature
// tables again for each document, on the event loop.
const REGULAR_FONT = openSync(FONT_FILES.regular) as Font;
const BOLD_FONT = openSync(FONT_FILES.bold) as Font;

const TEXT_STYLES = {
  brand: { font: BOLD_FONT, size: 26, color: '#0761e0' },
  title: { font: BOLD_FONT, size: 26, color: '#1c1c1c' },
  total: { font: BOLD_FONT, size: 14, color: '#1c1c1c' },
  strong: { font: BOLD_FONT, size: 11, color: '#1c1c1c' },
  body: { font: REGULAR_FONT, size: 11, color: '#1c1c1c' },
  secondary: { font: REGULAR_FONT, size: 10, color: '#66666b' },
  section: { font: BOLD_FONT, size: 8.5, color: '#66666b' },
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
