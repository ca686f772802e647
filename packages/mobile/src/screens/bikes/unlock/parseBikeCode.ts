import { zBikeId } from '../../../services/generated/zod.gen';

/** Returns the bike number in a scanned code, or undefined for a foreign code. */
export function parseBikeCode(
  code: string,
  qrCodePrefix: string
): string | undefined {
  const text = code.trim();
  // A QR code in alphanumeric mode holds its URL in upper case.
  const hasPrefix = text.toLowerCase().startsWith(qrCodePrefix.toLowerCase());
  return zBikeId.safeParse(hasPrefix ? text.slice(qrCodePrefix.length) : text)
    .data;
}
