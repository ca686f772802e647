const SERIES = 'DRM';
const DIGIT_COUNT = 7;
const RECEIPT_NUMBER_PATTERN = new RegExp(`^${SERIES}-?(\\d{1,9})$`, 'i');

export function formatReceiptNumber(receiptNumber: number): string {
  return `${SERIES}-${String(receiptNumber).padStart(DIGIT_COUNT, '0')}`;
}

export function parseReceiptNumber(text: string): number | undefined {
  const digits = RECEIPT_NUMBER_PATTERN.exec(text)?.[1];
  return digits ? Number(digits) : undefined;
}
