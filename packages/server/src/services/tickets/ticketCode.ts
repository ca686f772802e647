// The short code under a QR code: the first 40 bits of the id, in Crockford's base 32.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 8;
const HEX_PREFIX_LENGTH = 10;
const UUID_HEX_LENGTH = 32;

export function formatTicketCode(id: string): string {
  const hexPrefix = id.replace('-', '').slice(0, HEX_PREFIX_LENGTH);
  const code = parseInt(hexPrefix, 16)
    .toString(32)
    .padStart(CODE_LENGTH, '0')
    .replace(/./g, digit => ALPHABET.charAt(parseInt(digit, 32)));
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** Returns the range of ids that have the typed code, or undefined if it is malformed. */
export function parseTicketCode(typedCode: string) {
  const code = typedCode
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const digits = [...code].map(character => ALPHABET.indexOf(character));
  if (digits.length !== CODE_LENGTH || digits.includes(-1)) return undefined;

  const hexPrefix = digits
    .reduce((value, digit) => value * 32 + digit)
    .toString(16)
    .padStart(HEX_PREFIX_LENGTH, '0');
  return {
    firstId: hexPrefix.padEnd(UUID_HEX_LENGTH, '0'),
    lastId: hexPrefix.padEnd(UUID_HEX_LENGTH, 'f'),
  };
}
