import { findSpellingIndex, type SearchText, type Spelling } from './contentSearch/spelling';
import type { TextRange } from './textRange';

/** Offsets into the original text; `end` is exclusive. */
/** One CHARACTER_TO_NORMALIZE: its range in the original text and in the folded text. */
type Replacement = TextRange & { foldedStart: number; foldedEnd: number };

const ACCENTED_LATIN = /[\u0300-\u036f\u00c0-\u024f\u1e00-\u1eff]+/g;
const DIACRITICS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
/** Unicode does not decompose stroked letters, curly quotes or older kanji. */
const STANDARD_FORM_BY_VARIANT: Record<string, string> = {
  ø: 'o',
  đ: 'd',
  ł: 'l',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  麴: '麹',
  醬: '醤',
  醗: '発',
  醱: '発',
};
const VARIANT_CHARACTERS = new RegExp(`[${Object.keys(STANDARD_FORM_BY_VARIANT).join('')}]`, 'g');
const HYPHENS = /[-‐–]/g;
/** A code point with its marks, or one that is not printable ASCII, kana or kanji. */
const CHARACTER_TO_NORMALIZE =
  /[^][\u0300-\u036f\u3099\u309a\uff9e\uff9f]+|[^ -~\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fff]/gu;

/** Removes differences of case, Latin diacritics, width, kana script, hyphens and spacing. */
export function normalizeSearchText(text: string): string {
  return createSearchText(text).hiraganaText.replace(/\s+/g, ' ').trim();
}

export function createSearchText(text: string): SearchText {
  return foldLetters(normalizeWidthAndDiacritics(text));
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** Finds `spellings` in the original `text`. Ranges are sorted and do not overlap. */
export function findMatchRanges(text: string, spellings: readonly Spelling[]): TextRange[] {
  const { foldedText, replacements } = foldTextWithOffsets(text);
  const foldedRanges = spellings
    .flatMap((spelling) => findOccurrences(foldedText, spelling))
    .sort((first, second) => first.start - second.start);

  const ranges: TextRange[] = [];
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

function findOccurrences(text: SearchText, spelling: Spelling): TextRange[] {
  const ranges: TextRange[] = [];
  let start = findSpellingIndex(text, spelling, 0);
  while (start !== -1) {
    const end = start + spelling.text.length;
    ranges.push({ start, end });
    start = findSpellingIndex(text, spelling, end);
  }
  return ranges;
}

/** Returns the range of the original character that was folded to `foldedOffset`. */
function findOriginalRange(foldedOffset: number, replacements: Replacement[]): TextRange {
  const replacement = replacements.filter(({ foldedStart }) => foldedStart <= foldedOffset).at(-1);
  if (replacement && foldedOffset < replacement.foldedEnd) return replacement;
  const start = foldedOffset + (replacement ? replacement.end - replacement.foldedEnd : 0);
  return { start, end: start + 1 };
}

function foldTextWithOffsets(text: string): {
  foldedText: SearchText;
  replacements: Replacement[];
} {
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
function foldLetters(originalText: string): SearchText {
  const text = originalText
    .toLowerCase()
    .replace(HYPHENS, ' ')
    .replace(VARIANT_CHARACTERS, (variant) => STANDARD_FORM_BY_VARIANT[variant] ?? variant);
  const hiraganaText = text.replace(KATAKANA, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
  return { text, hiraganaText };
}
