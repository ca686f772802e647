const COUNTY_CODES =
  'AB|AG|AR|B|BC|BH|BN|BR|BT|BV|BZ|CJ|CL|CS|CT|CV|DB|DJ|GJ|GL|GR|HD|HR|IF|IL|IS|MH|MM|MS|NT|OT|PH|SB|SJ|SM|SV|TL|TM|TR|VL|VN|VS';
const ROMANIAN_PLATE_PATTERN = new RegExp(
  `^(${COUNTY_CODES})(\\d{2,3})([A-Z]{3})$`
);
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const SEPARATOR_PATTERN = /[\s.,:_/·\u200b-\u2015-]/g;

/** Converts typed text such as `bv-12 abc` to the stored form, `BV12ABC`. */
export function normalizePlate(text: string): string {
  return text
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase();
}

export function isRomanianPlate(plate: string): boolean {
  return ROMANIAN_PLATE_PATTERN.test(plate);
}

/** Groups a Romanian plate as `BV 12 ABC`. Other plates are unchanged. */
export function formatPlate(plate: string): string {
  return plate.replace(ROMANIAN_PLATE_PATTERN, '$1 $2 $3');
}
