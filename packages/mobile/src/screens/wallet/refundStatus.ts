export function getRefundStatus(totalMinor: number, refundedMinor: number) {
  if (refundedMinor === 0) return 'paid';
  return refundedMinor < totalMinor ? 'partlyRefunded' : 'refunded';
}
