const NORMALIZED_PLATE_PATTERN = /^[A-Z0-9]{2,10}$/;

const UMLAUT_SPELLINGS: Record<string, string> = { Ä: 'AE', Ö: 'OE', Ü: 'UE' };

/** Cyrillic and Greek letters, each at the index of the Latin letter that looks the same. */
const HOMOGLYPHS = 'АВЕКМНОРСТУХІ' + 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const LATIN_LETTERS = 'ABEKMHOPCTYXI' + 'ABEZHIKMNOPTYX';

/** White space, combining accents, dashes, format characters, the minus sign and dots. */
const IGNORED_PATTERN = /[\s\p{Mn}\p{Pd}\p{Cf}\u2212.\u00B7\u2022\u2027\u2219\u22C5\u30FB]/gu;

/** Returns the server's canonical spelling, or null unless that is 2 to 10 characters of A-Z and 0-9. */
export function normalizePlate(text: string): string | null {
  const plate = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/./gu, (character) => UMLAUT_SPELLINGS[character] ?? character)
    .normalize('NFD')
    .replace(/./gu, (character) => LATIN_LETTERS[HOMOGLYPHS.indexOf(character)] ?? character)
    .replace(IGNORED_PATTERN, '');
  return NORMALIZED_PLATE_PATTERN.test(plate) ? plate : null;
}
