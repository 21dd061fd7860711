/** Offsets into the original text; `end` is exclusive. */
export type MatchRange = { start: number; end: number };

/** One CHARACTER_TO_NORMALIZE: its range in the original text and in the folded text. */
type Replacement = MatchRange & { foldedStart: number; foldedEnd: number };

const ACCENTED_LATIN = /[\u0300-\u036f\u00c0-\u024f\u1e00-\u1eff]+/g;
const DIACRITICS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
/** Unicode does not decompose stroked letters, curly quotes or the older kanji for koji. */
const STANDARD_FORM_BY_VARIANT: Record<string, string> = {
  ø: 'o',
  đ: 'd',
  ł: 'l',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  麴: '麹',
};
const VARIANT_CHARACTERS = new RegExp(Object.keys(STANDARD_FORM_BY_VARIANT).join('|'), 'g');
/** A code point with its marks, or one that is not printable ASCII, kana or kanji. */
const CHARACTER_TO_NORMALIZE =
  /[^][\u0300-\u036f\u3099\u309a\uff9e\uff9f]+|[^ -~\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fff]/gu;

/** Removes differences of case, Latin diacritics, width, kana script and spacing. */
export function normalizeSearchText(text: string): string {
  return foldLetters(normalizeWidthAndDiacritics(text)).replace(/\s+/g, ' ').trim();
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** Finds the normalized `words` in the original `text`. Ranges are sorted and do not overlap. */
export function findMatchRanges(text: string, words: readonly string[]): MatchRange[] {
  const { foldedText, replacements } = foldTextWithOffsets(text);
  const foldedRanges = words
    .flatMap((word) => findOccurrences(foldedText, word))
    .sort((first, second) => first.start - second.start);

  const ranges: MatchRange[] = [];
  for (const foldedRange of foldedRanges) {
    const { start } = findOriginalRange(foldedRange.start, replacements);
    const { end } = findOriginalRange(foldedRange.end - 1, replacements);
    const lastRange = ranges.at(-1);
    if (lastRange && start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, end);
    } else {
      ranges.push({ start, end });
    }
  }
  return ranges;
}

function findOccurrences(text: string, word: string): MatchRange[] {
  const ranges: MatchRange[] = [];
  let start = text.indexOf(word);
  while (start !== -1) {
    const end = start + word.length;
    ranges.push({ start, end });
    start = text.indexOf(word, end);
  }
  return ranges;
}

/** Returns the range of the original character that was folded to `foldedOffset`. */
function findOriginalRange(foldedOffset: number, replacements: Replacement[]): MatchRange {
  const replacement = replacements.filter(({ foldedStart }) => foldedStart <= foldedOffset).at(-1);
  if (replacement && foldedOffset < replacement.foldedEnd) return replacement;
  const start = foldedOffset + (replacement ? replacement.end - replacement.foldedEnd : 0);
  return { start, end: start + 1 };
}

function foldTextWithOffsets(text: string): { foldedText: string; replacements: Replacement[] } {
  const replacements: Replacement[] = [];
  let lengthChange = 0;
  const replacedText = text.replace(CHARACTER_TO_NORMALIZE, (character, start: number) => {
    const normalizedCharacter = normalizeCharacter(character);
    const foldedStart = start + lengthChange;
    const foldedEnd = foldedStart + normalizedCharacter.length;
    replacements.push({ start, end: start + character.length, foldedStart, foldedEnd });
    lengthChange += normalizedCharacter.length - character.length;
    return normalizedCharacter;
  });
  return { foldedText: foldLetters(replacedText), replacements };
}

/** On Hermes, String.prototype.normalize calls into the platform: too slow to run per character. */
const normalizedCharacterCache = new Map<string, string>();

function normalizeCharacter(character: string): string {
  const normalizedCharacter =
    normalizedCharacterCache.get(character) ?? normalizeWidthAndDiacritics(character);
  normalizedCharacterCache.set(character, normalizedCharacter);
  return normalizedCharacter;
}

/** Removes differences of width and Latin diacritics, which can change the length of `text`. */
function normalizeWidthAndDiacritics(text: string): string {
  // NFKC composes voicing marks, so that か does not match が.
  return text
    .normalize('NFKC')
    .replace(ACCENTED_LATIN, (letters) => letters.normalize('NFD').replace(DIACRITICS, ''));
}

/** Removes differences of case, kana script and variant form. Offsets do not change. */
function foldLetters(text: string): string {
  return text
    .toLowerCase()
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(VARIANT_CHARACTERS, (variant) => STANDARD_FORM_BY_VARIANT[variant] ?? variant);
}
