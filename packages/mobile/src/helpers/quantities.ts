// Formats money, distances and durations. Both languages share the unit symbols,
// which a no-break space joins to their number.
const SEPARATORS = {
  en: { decimal: '.', thousands: ',' },
  ro: { decimal: ',', thousands: '.' },
};

export function createQuantityFormatters(language: keyof typeof SEPARATORS) {
  const { decimal, thousands } = SEPARATORS[language];

  function formatDecimal(value: number, fractionDigits: 0 | 1 | 2): string {
    return value
      .toFixed(fractionDigits)
      .replace('.', decimal)
      .replace(/\B(?=(\d{3})+\b)/g, thousands);
  }

  /** `6.00 RON` */
  function formatMoney(amountMinor: number): string {
    return `${formatDecimal(amountMinor / 100, 2)}\u00a0RON`;
  }

  /** `540 m`, `2.8 km` or `14 km` */
  function formatDistance(metres: number): string {
    const roundedMetres = Math.round(metres / 10) * 10;
    if (roundedMetres < 1000) return `${roundedMetres}\u00a0m`;
    return `${formatDecimal(metres / 1000, roundedMetres < 9950 ? 1 : 0)}\u00a0km`;
  }

  /** `45 min`, `2 h` or `1 h 15 min` */
  function formatDuration(durationMinutes: number): string {
    const totalMinutes = Math.round(durationMinutes);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return `${minutes}\u00a0min`;
    return minutes === 0
      ? `${hours}\u00a0h`
      : `${hours}\u00a0h ${minutes}\u00a0min`;
  }

  return { formatMoney, formatDistance, formatDuration };
}
