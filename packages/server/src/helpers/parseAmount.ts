// No thousands separator: `1.234` and `1,234` are ambiguous, so they do not match.
const AMOUNT_PATTERN = /^(\d{1,5})(?:[.,](\d{1,2}))?\s*(?:ron|lei)?$/i;

/** Reads an amount in lei such as `4`, `4.50` or `4,5 RON`, and returns bani. */
export function parseAmountMinor(text: string): number | undefined {
  const [, lei, bani = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  return lei ? Number(lei + bani.padEnd(2, '0')) : undefined;
}
