// Reduces names and queries to comparable words.

/** Romanian abbreviations, without diacritics, and the words that they stand for. */
const ABBREVIATIONS = new Map(
  Object.entries({
    strada: ['str'],
    bulevardul: ['bd', 'bdul', 'b-dul', 'blv', 'blvd', 'bulevard'],
    piata: ['pta', 'p-ta'],
    soseaua: ['sos'],
    fundatura: ['fdt', 'fnd'],
    sfantul: ['sf', 'sfanta', 'sfintii'],
    general: ['gral', 'g-ral'],
    doctor: ['dr'],
  }).flatMap(([word, forms]) => forms.map(form => [form, word] as const))
);

/** "Number", which riders type before a house number and names leave out. */
const IGNORED_WORDS = new Set(['nr', 'numarul']);

/** A contraction that is typed with a full stop for its hyphen: `p.ta`, `b.dul`. */
const DOTTED_CONTRACTION = /\b([bgp])\.(dul|ral|ta)\b/g;

const HYPHENATED_WORD = /[\p{L}\p{N}]+(?:-[\p{L}\p{N}]+)*/gu;

function removeDiacritics(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}|['’]/gu, '');
}

/** Returns lowercase words without diacritics, with abbreviations written out. */
export function splitWords(text: string): string[] {
  const tokens = removeDiacritics(text)
    .toLowerCase()
    .replace(DOTTED_CONTRACTION, '$1-$2')
    .match(HYPHENATED_WORD);
  return (tokens ?? [])
    .flatMap(token => ABBREVIATIONS.get(token) ?? token.split('-'))
    .filter(word => !IGNORED_WORDS.has(word));
}
