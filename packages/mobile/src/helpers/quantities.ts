// Formats money, distances and durations. Both languages share the unit symbols.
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
    return `${formatDecimal(amountMinor / 100, 2)} RON`;
  }

  /** `540 m`, `2.8 km` or `14 km` */
  function formatDistance(metres: number): string {
    const roundedMetres = Math.round(metres / 10) * 10;
    if (roundedMetres < 1000) return `${roundedMetres} m`;
    return `${formatDecimal(metres / 1000, roundedMetres < 9950 ? 1 : 0)} km`;
  }

  /** `45 min`, `2 h` or `1 h 15 min` */
  function formatDuration(durationMinutes: number): string {
    const totalMinutes = Math.round(durationMinutes);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return `${minutes} min`;
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
  }

  return { formatMoney, formatDistance, formatDuration };
}
