import { bundledBank } from './bundledBank';
import { listLessonTexts } from '../../src/utils/content/lesson';
import { parseMarkup } from '../../src/utils/content/markup';

/** Matches the start of 醤院（ひしおつかさ）, but not a gloss such as ホエイ（乳清）. */
const KANJI_WITH_READING = /^(\p{Script=Han}+)（([\p{Script=Hiragana}ー]+)/u;

const { lessons, terms, termsById } = bundledBank;

it.each([
  ['木灰', 'きばい'],
  ['醤院', 'ひしおつかさ'],
  ['御塩噌蔵', 'おえんそぐら'],
  ['沢村真', 'さわむらただし'],
  ['麦焼酎', 'むぎしょうちゅう'],
  ['米焼酎', 'こめしょうちゅう'],
])('the glossary reads %s as %s', (headword, expectedKana) => {
  expect(terms.find(({ text }) => text === headword)?.kana).toBe(expectedKana);
});

it("a linked headword's reading in a lesson equals its reading in the glossary", () => {
  const spans = lessons
    .flatMap(listLessonTexts)
    .flatMap(({ ja }) => parseMarkup(ja))
    .flatMap((phrase) => phrase.spans);

  const mismatchedSpans = spans.filter(({ text, termId }) => {
    const [, kanji, reading] = KANJI_WITH_READING.exec(text) ?? [];
    const term = termId && termsById.get(termId);
    return term && term.text === kanji && term.kana !== reading;
  });

  expect(mismatchedSpans).toEqual([]);
});
