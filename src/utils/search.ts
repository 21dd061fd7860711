/** Offsets into the original text; `end` is exclusive. */
export type MatchRange = { start: number; end: number };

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
/** One code point with the diacritics and voicing marks that follow it. */
const CHARACTER_WITH_MARKS = /[^][\u0300-\u036f\u3099\u309a\uff9e\uff9f]*/gu;

/** Removes differences of case, Latin diacritics, width, kana script and spacing. */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(/\s+/g, ' ').trim();
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** Finds the normalized `words` in the original `text`. Ranges are sorted and do not overlap. */
export function findMatchRanges(text: string, words: readonly string[]): MatchRange[] {
  const characters = text.match(CHARACTER_WITH_MARKS) ?? [];
  const matchedOffsets = findMatchedOffsets(characters.map(foldCharacter).join(''), words);

  const ranges: MatchRange[] = [];
  let start = 0;
  let foldedStart = 0;
  for (const character of characters) {
    const end = start + character.length;
    const foldedEnd = foldedStart + foldCharacter(character).length;
    if (matchedOffsets.slice(foldedStart, foldedEnd).includes(true)) {
      const lastRange = ranges.at(-1);
      if (lastRange?.end === start) {
        lastRange.end = end;
      } else {
        ranges.push({ start, end });
      }
    }
    start = end;
    foldedStart = foldedEnd;
  }
  return ranges;
}

/** Returns, for each offset of `foldedText`, whether it is inside an occurrence of a word. */
function findMatchedOffsets(foldedText: string, words: readonly string[]): boolean[] {
  const matchedOffsets = new Array<boolean>(foldedText.length).fill(false);
  for (const word of words) {
    let offset = foldedText.indexOf(word);
    while (offset !== -1) {
      matchedOffsets.fill(true, offset, offset + word.length);
      offset = foldedText.indexOf(word, offset + word.length);
    }
  }
  return matchedOffsets;
}

/** On Hermes, String.prototype.normalize calls into the platform: too slow to run per character. */
const foldedCharacterCache = new Map<string, string>();

function foldCharacter(character: string): string {
  const foldedCharacter = foldedCharacterCache.get(character) ?? foldText(character);
  foldedCharacterCache.set(character, foldedCharacter);
  return foldedCharacter;
}

function foldText(text: string): string {
  return (
    text
      // NFKC composes voicing marks, so that か does not match が.
      .normalize('NFKC')
      .replace(ACCENTED_LATIN, (letters) => letters.normalize('NFD').replace(DIACRITICS, ''))
      .toLowerCase()
      .replace(KATAKANA, (kana) =>
        String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
      )
      .replace(VARIANT_CHARACTERS, (variant) => STANDARD_FORM_BY_VARIANT[variant] ?? variant)
  );
}
