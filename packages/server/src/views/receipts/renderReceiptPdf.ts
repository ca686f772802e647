import { buffer as readStream } from 'node:stream/consumers';
import type { Language } from '../../config/language.js';
import { formatDate, formatDateTime, formatMoney } from '../formatters.js';
import {
  CONTENT_WIDTH,
  createPdfDocument,
  drawDivider,
  drawRow,
  type Cell,
} from './pdfLayout.js';
import type { Receipt } from './Receipt.js';
import { RECEIPT_TEXTS } from './receiptTexts.js';

type Column = Omit<Cell, 'text'>;

const FULL_WIDTH: Column[] = [{ left: 0, width: CONTENT_WIDTH }];
const TITLE_COLUMNS: Column[] = [
  { left: 0, width: 300 },
  { left: 300, width: 183, align: 'right', style: 'brand' },
];
const PARTY_COLUMNS: Column[] = [
  { left: 0, width: 250 },
  { left: 263, width: 220, align: 'right' },
];
const LINE_COLUMNS: Column[] = [
  { left: 0, width: 245 },
  { left: 250, width: 43, align: 'right' },
  { left: 293, width: 95, align: 'right' },
  { left: 388, width: 95, align: 'right' },
];
const TOTAL_COLUMNS: Column[] = [
  { left: 263, width: 110 },
  { left: 373, width: 110, align: 'right' },
];

interface ReceiptPage {
  document: PDFKit.PDFDocument;
  receipt: Receipt;
  language: Language;
  timeZone: string;
}

function fillColumns(columns: Column[], ...texts: string[]): Cell[] {
  return columns.map((column, index) => ({
    ...column,
    text: texts[index] ?? '',
  }));
}

function formatCard({ card }: Receipt): string {
  return card ? `${card.brand.toUpperCase()} •••• ${card.last4}` : '';
}

function drawHeader({ document, receipt, language, timeZone }: ReceiptPage) {
  const texts = RECEIPT_TEXTS[language];
  const { seller } = receipt;
  const issuedAt = formatDateTime(receipt.issuedAt, language, timeZone);
  const sellerDetails = `${seller.address}\n${texts.taxId} ${seller.taxId}`;
  drawRow(document, 'title', fillColumns(TITLE_COLUMNS, texts.title, 'Drumo'));
  drawRow(document, 'body', fillColumns(FULL_WIDTH, receipt.number), 36);
  drawRow(
    document,
    'section',
    fillColumns(PARTY_COLUMNS, texts.seller, texts.payment)
  );
  drawRow(
    document,
    'strong',
    fillColumns(PARTY_COLUMNS, seller.name, issuedAt)
  );
  drawRow(
    document,
    'secondary',
    fillColumns(PARTY_COLUMNS, sellerDetails, formatCard(receipt)),
    36
  );
}

function drawLines({ document, receipt, language }: ReceiptPage) {
  const { item, quantity, unitPrice, amount } = RECEIPT_TEXTS[language];
  drawRow(
    document,
    'section',
    fillColumns(LINE_COLUMNS, item, quantity, unitPrice, amount)
  );
  drawDivider(document);
  for (const line of receipt.lines) {
    const cells = fillColumns(
      LINE_COLUMNS,
      line.description[language],
      String(line.quantity),
      formatMoney(line.unitPriceMinor, language),
      formatMoney(line.quantity * line.unitPriceMinor, language)
    );
    drawRow(document, 'body', cells, 6);
  }
  if (receipt.details) {
    const cells = fillColumns(FULL_WIDTH, receipt.details[language]);
    drawRow(document, 'secondary', cells, 6);
  }
  drawDivider(document);
}

function drawTotals({ document, receipt, language }: ReceiptPage) {
  const { net, vat, total } = RECEIPT_TEXTS[language];
  const { totalMinor, vatMinor, vatPercent } = receipt;
  const buildCells = (label: string, amountMinor: number) =>
    fillColumns(TOTAL_COLUMNS, label, formatMoney(amountMinor, language));
  drawRow(document, 'secondary', buildCells(net, totalMinor - vatMinor), 6);
  drawRow(
    document,
    'secondary',
    buildCells(`${vat} ${vatPercent}%`, vatMinor),
    10
  );
  drawRow(document, 'total', buildCells(total, totalMinor), 36);
}

function drawRefunds({ document, receipt, language, timeZone }: ReceiptPage) {
  const texts = RECEIPT_TEXTS[language];
  drawRow(document, 'section', fillColumns(FULL_WIDTH, texts.refunds));
  drawDivider(document);
  for (const { createdAt, status, amountMinor } of receipt.refunds) {
    const cells = fillColumns(
      PARTY_COLUMNS,
      `${formatDate(createdAt, language, timeZone)} · ${texts.refundStatus[status]}`,
      `−${formatMoney(amountMinor, language)}`
    );
    drawRow(document, 'body', cells, 6);
  }
  document.y += 30;
}

export function renderReceiptPdf(
  receipt: Receipt,
  language: Language,
  timeZone: string
): Promise<Buffer> {
  const { title, footer } = RECEIPT_TEXTS[language];
  const document = createPdfDocument(`${title} ${receipt.number}`, language);
  const page = { document, receipt, language, timeZone };
  drawHeader(page);
  drawLines(page);
  drawTotals(page);
  if (receipt.refunds.length > 0) drawRefunds(page);
  drawRow(document, 'secondary', fillColumns(FULL_WIDTH, footer));
  document.end();
  return readStream(document);
}
