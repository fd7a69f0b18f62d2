const BEYOND_ASCII = /[\u0080-\uffff]/;

/** What Unicode does not decompose, though people type it plainly. Phone keyboards curl quotes unasked. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

function plainLowerCase(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);
}

/** Text for comparing and searching: blind to letter case, accents and spare spaces. */
export function fold(text: string): string {
  return plainLowerCase(text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}
