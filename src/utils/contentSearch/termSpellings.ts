import { MIN_DISTINCTIVE_LENGTH, type Spelling } from './spelling';
import type { Term } from '../content/term';
import { createSearchText } from '../search';

const PARENTHETICAL = / \(.*\)/;
const SEPARATORS = /[ '・]/g;
/** Rejects most English words, which must keep their vowels: "flour" is not "flor". */
const POSSIBLE_ROMAJI = /^[^lqvx]*[aeioun]$/;
const ROMAJI_LONG_VOWEL = /([aiuo])\1|(o)u/g;
const KANA_LONG_VOWEL = /ー|([おこごそぞとどのほぼぽもよょろゅ])う/g;
const ASCII_TEXT = /^[ -~]+$/;
const KANA_TEXT = /^[ぁ-ー]+$/;

/** A shorter reading, such as す or "so", is nearly always another word. */
const MIN_READING_LENGTH = 3;

/** Returns every name by which a user can look `term` up. */
export function listTermNames(term: Term): string[] {
  return [term.text, ...listReadings(term), ...term.aliases];
}

/** Names that differ only in separators or vowel length, as shoyu and shou-yu do, share a key. */
export function createLookupKey(normalizedName: string): string {
  const joinedName = normalizedName.replace(SEPARATORS, '');
  return POSSIBLE_ROMAJI.test(joinedName)
    ? joinedName.replace(ROMAJI_LONG_VOWEL, '$1$2')
    : joinedName.replace(KANA_LONG_VOWEL, '$1');
}

/** The user did not type these spellings, so they match more strictly than a typed word. */
export function listTermSpellings(term: Term, allTerms: readonly Term[]): Spelling[] {
  const readings = listReadings(term).filter(({ length }) => length >= MIN_READING_LENGTH);
  const texts = [term.text, ...readings, ...term.aliases].map(
    (name) => createSearchText(name).text,
  );
  const englishName = createSearchText(getEnglishName(term)).text;
  const excludedWords = term.text.length === 1 ? listUnrelatedCompounds(term, allTerms) : undefined;
  return [...new Set(texts)].map((text) => ({
    text,
    isScriptSensitive: true,
    wordBoundary: isReadingOnly(text, term) ? 'start' : getWordBoundary(text, englishName),
    excludedWords,
  }));
}

function listReadings(term: Term): string[] {
  return [term.kana, term.romaji, getEnglishName(term)];
}

function getEnglishName({ englishName }: Term): string {
  return englishName.replace(PARENTHETICAL, '');
}

/** A reading often ends an unrelated one: こうちゃ (紅茶) in こうはっこうちゃ (後発酵茶). */
function isReadingOnly(text: string, term: Term): boolean {
  return text === term.kana && text !== term.text && !term.aliases.includes(text);
}

/** The English name "mold" finds "moldy", but the romaji "tempe" must not find "temperature". */
function getWordBoundary(text: string, englishName: string): Spelling['wordBoundary'] {
  const isDistinctive = text.length >= MIN_DISTINCTIVE_LENGTH;
  if (ASCII_TEXT.test(text)) return isDistinctive && text === englishName ? 'start' : 'bothEnds';
  return KANA_TEXT.test(text) && !isDistinctive ? 'eitherEnd' : 'none';
}

/** A single kanji is another word where it has another reading: 醤 (hishio) in 醤油 (shōyu). */
function listUnrelatedCompounds(term: Term, allTerms: readonly Term[]): string[] {
  return allTerms
    .filter(({ text, kana }) => text.startsWith(term.text) && !kana.startsWith(term.kana))
    .map(({ text }) => text);
}
