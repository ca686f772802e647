// WCAG 2 contrast between `#RRGGBB` colours.
export const MIN_TEXT_CONTRAST = 4.5;

function getLinearChannel(color: string, offset: number): number {
  const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(color: string): number {
  return (
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5)
  );
}

/** Returns a ratio from 1 to 21. */
export function calculateContrast(first: string, second: string): number {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
