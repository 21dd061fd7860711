import { findTextIndexes } from './corpus';
import type { SearchIndex } from './searchIndex';
import { createTypedSpelling, MIN_DISTINCTIVE_LENGTH, type Spelling } from './spelling';
import { createLookupKey, listTermSpellings } from './termSpellings';
import type { Term } from '../content/term';
import { normalizeSearchText, splitSearchWords } from '../search';

/** A word of the query, or several that name a term. Any one of its spellings matches. */
type Keyword = {
  spellings: Spelling[];
  namedTerms: Term[];
  /** Which of the index's `entries` have a spelling in their title, and in their body. */
  titleIndexes: ReadonlySet<number>;
  bodyIndexes: ReadonlySet<number>;
};

/** A result matches every keyword. */
export type SearchQuery = readonly Keyword[];

const MAX_PHRASE_WORD_COUNT = 4;
const MAX_COMPOUND_LENGTH = 12;
/** Not a keyword: it would match nearly everything. */
const SINGLE_LETTER = /^[a-z]$/;
const JAPANESE_CHARACTER = /[\u3041-\u9fff]/;

/** A keystroke changes one word, so the last query's other keywords need no new scan. */
const lastKeywordsCache = new WeakMap<SearchIndex, Map<string, Keyword>>();

export function createQuery(queryText: string, index: SearchIndex): SearchQuery {
  const lastKeywords = lastKeywordsCache.get(index);
  const keywordsByPhrase = new Map(
    splitPhrases(queryText, index).map((phrase) => [
      phrase,
      lastKeywords?.get(phrase) ?? createKeyword(phrase, index),
    ]),
  );
  lastKeywordsCache.set(index, keywordsByPhrase);
  return [...keywordsByPhrase.values()];
}

export function listQuerySpellings(query: SearchQuery): Spelling[] {
  return query.flatMap(({ spellings }) => spellings);
}

function splitPhrases(queryText: string, index: SearchIndex): string[] {
  const words = splitSearchWords(queryText);
  const phrases: string[] = [];
  while (words.length > 0) phrases.push(words.splice(0, countPhraseWords(words, index)).join(' '));
  return phrases.filter((phrase) => !SINGLE_LETTER.test(phrase));
}

/** Counts the leading words that together name a term, as "soy sauce" does; 1 if none do. */
function countPhraseWords(words: readonly string[], index: SearchIndex): number {
  // A space between Japanese words always separates keywords.
  if (JAPANESE_CHARACTER.test(words[0] ?? '')) return 1;
  for (let count = Math.min(words.length, MAX_PHRASE_WORD_COUNT); count > 1; count -= 1) {
    const phrase = words.slice(0, count).join(' ');
    if (findNamedTerms(phrase, index).length > 0) return count;
  }
  return 1;
}

function createKeyword(phrase: string, index: SearchIndex): Keyword {
  const namedTerms = findNamedTerms(phrase, index);
  const alternatives =
    namedTerms.length > 0
      ? namedTerms.flatMap((term) => listTermSpellings(term, index.bank.terms))
      : listRespellings(phrase, index);
  // Each spelling costs a scan of the content, and the typed one already finds these matches.
  const distinctAlternatives = alternatives.filter(
    ({ text }) => normalizeSearchText(text) !== phrase,
  );
  const typedSpelling = createTypedSpelling(phrase);
  // A term's name is not a suffix: "aerobic" must not find "anaerobic".
  if (namedTerms.length > 0 && typedSpelling.wordBoundary === 'eitherEnd') {
    typedSpelling.wordBoundary = 'start';
  }
  const spellings = [typedSpelling, ...distinctAlternatives];
  return {
    spellings,
    namedTerms,
    titleIndexes: findTextIndexes(index.titles, spellings),
    bodyIndexes: findTextIndexes(index.bodies, spellings),
  };
}

function listRespellings(word: string, index: SearchIndex): Spelling[] {
  return JAPANESE_CHARACTER.test(word)
    ? listCompoundSpellings(word, index)
    : listShortVowelSpellings(word);
}

/** English text does not mark long vowels: "toukyou" is written "Tokyo". */
function listShortVowelSpellings(word: string): Spelling[] {
  const text = createLookupKey(word);
  if (text === word || text.length < MIN_DISTINCTIVE_LENGTH) return [];
  return [{ ...createTypedSpelling(text), wordBoundary: 'bothEnds' }];
}

/** Respells a term at either end of a Japanese word: みそ汁 is written 味噌汁. */
function listCompoundSpellings(word: string, index: SearchIndex): Spelling[] {
  if (word.length > MAX_COMPOUND_LENGTH) return [];
  const compounds: string[] = [];
  for (let length = 2; length < word.length; length += 1) {
    compounds.push(
      ...findNamedTerms(word.slice(0, length), index).map(({ text }) => text + word.slice(length)),
      ...findNamedTerms(word.slice(-length), index).map(
        ({ text }) => word.slice(0, -length) + text,
      ),
    );
  }
  return compounds.map((compound) => createTypedSpelling(normalizeSearchText(compound)));
}

function findNamedTerms(normalizedName: string, { termsByLookupKey }: SearchIndex): Term[] {
  return termsByLookupKey.get(createLookupKey(normalizedName)) ?? [];
}
