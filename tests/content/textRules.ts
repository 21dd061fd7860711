import { parseMarkup, stripMarkup } from '../../src/utils/content/markup';
import type { LocalizedText } from '../../src/utils/language';

export const JAPANESE_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;

export function areValidSourceUrls(sourceUrls: string[]) {
  return sourceUrls.length > 0 && sourceUrls.every((url) => /^https?:\/\/\S+$/.test(url));
}

export function hasKeyPhrase(markup: string) {
  return parseMarkup(markup).some(({ isKey }) => isKey);
}

/** Every `**` is closed, and parsing leaves no part of a mark in the displayed text. */
export function hasValidMarks(markup: string) {
  const spans = parseMarkup(markup).flatMap((phrase) => phrase.spans);
  return markup.split('**').length % 2 === 1 && spans.every(({ text }) => !/[*[\]]/.test(text));
}

export function isPlainText(text: string) {
  return stripMarkup(text) === text;
}

/** For titles and sentences. A figure's cell, such as "pH 4", can be the same in both languages. */
export function isTranslated({ en, ja }: LocalizedText) {
  return /[a-z]/i.test(en) && JAPANESE_CHARACTER.test(ja) && en !== ja;
}

export function listDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
