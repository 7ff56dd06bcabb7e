/**
 * Accents, Hebrew and Arabic vowel points, and invisible format characters. The marks of scripts such as
 * Devanagari, Thai and kana distinguish letters, so they stay.
 */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\ufe0e\ufe0f]|[\u00ad\u0640\u200b-\u200f]/g;

/** Characters that Unicode does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  Ð: 'D',
  Ħ: 'H',
  Æ: 'AE',
  Œ: 'OE',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Lower case and then upper case equates ẞ, ß and ss, both sigmas, and the Turkish forms of i. */
const foldText = (text: string) =>
  text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase()
    .toUpperCase()
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
    .normalize('NFC');

/** The `names` that contain every word of `searchText`, ignoring case and accents. */
export function filterNames(names: string[], searchText: string): string[] {
  const words = foldText(searchText).split(/\s+/);
  return names.filter((name) => {
    const foldedName = foldText(name);
    return words.every((word) => foldedName.includes(word));
  });
}
