import type { Term } from './term';
import type { Language } from '../language';
import { createSearchText } from '../search';

/** The terms of one letter, or of one row of the kana table. */
export type TermGroup = { initial: string; terms: Term[] };

/** Each row is in the order of the vowels in the first. */
const KANA_ROWS = [
  'あいうえお',
  'かきくけこ',
  'さしすせそ',
  'たちつてと',
  'なにぬねの',
  'はひふへほ',
  'まみむめも',
  'や ゆ よ',
  'らりるれろ',
  'わゐ ゑを',
] as const;
const SMALL_KANA = /[ぁぃぅぇぉっゃゅょゎ]/g;
const REGEXP_SYNTAX = /[$()*+.?[\\\]^{|}]/g;
const KEY_SEPARATOR = '\n';

/** Sorts `terms` as a dictionary in `language` does, and groups them under their initials. */
export function groupTerms(terms: readonly Term[], language: Language): TermGroup[] {
  // On Hermes, String.prototype.normalize calls into the platform, so all keys are folded at once.
  const sortKeys = (
    language === 'ja'
      ? foldKana(terms.map(({ kana }) => kana).join(KEY_SEPARATOR))
      : foldLatin(terms.map(({ englishName }) => englishName).join(KEY_SEPARATOR))
  ).split(KEY_SEPARATOR);
  const entries = terms
    .map((term, index) => ({ term, sortKey: sortKeys[index] ?? '' }))
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    );

  const groups: TermGroup[] = [];
  for (const { term, sortKey } of entries) {
    const initial = language === 'ja' ? getKanaInitial(sortKey) : getLatinInitial(sortKey);
    const lastGroup = groups.at(-1);
    if (lastGroup?.initial === initial) {
      lastGroup.terms.push(term);
    } else {
      groups.push({ initial, terms: [term] });
    }
  }
  return groups;
}

/** Splits the definition at each mention of the term's own name, which gets an odd index. */
export function splitDefinition(term: Term, language: Language): string[] {
  const name = (language === 'ja' ? term.text : term.englishName).replace(REGEXP_SYNTAX, '\\$&');
  const boundary = language === 'ja' ? '' : '\\b';
  return term.definition[language].split(new RegExp(`${boundary}(${name})${boundary}`, 'i'));
}

/** Gives unvoiced, full-size hiragana, with each long vowel mark spelled as its vowel. */
function foldKana(text: string): string {
  return createSearchText(text)
    .hiraganaText.normalize('NFD')
    .replace(/[\u3099\u309a・]/g, '')
    .replace(SMALL_KANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1))
    .replace(/(.)ー/g, (_match, kana: string) => kana + getVowel(kana));
}

function foldLatin(text: string): string {
  return createSearchText(text).text.replace(/[^a-z0-9 \n]/g, '');
}

function getVowel(kana: string): string {
  const row = KANA_ROWS.find((kanaRow) => kanaRow.includes(kana));
  return row ? KANA_ROWS[0].charAt(row.indexOf(kana)) : kana;
}

function getKanaInitial(sortKey: string): string {
  return (KANA_ROWS.find((row) => row.includes(sortKey.charAt(0))) ?? sortKey).charAt(0);
}

function getLatinInitial(sortKey: string): string {
  return sortKey < 'a' ? '#' : sortKey.charAt(0).toUpperCase();
}
