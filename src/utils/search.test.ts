import { createTypedSpelling } from './contentSearch/spelling';
import { findMatchRanges, normalizeSearchText, splitSearchWords } from './search';

describe('normalizeSearchText', () => {
  it.each([
    ['upper case', 'KoJI', 'koji'],
    ['a macron', 'KŌji', 'koji'],
    ['a combining macron', 'ko\u0304ji', 'koji'],
    ['stacked diacritics', 'nước mắm', 'nuoc mam'],
    ['a stroke, which Unicode does not decompose', 'Sørensen', 'sorensen'],
    ['full-width letters and digits', 'ｐＨ４．５', 'ph4.5'],
    ['katakana', 'コウジ', 'こうじ'],
    ['small katakana and ヴ', 'ヴァン', 'ゔぁん'],
    ['half-width katakana with voicing marks', 'ｺｳｼﾞﾊﾟﾝ', 'こうじぱん'],
    ['a half-width prolonged sound mark', 'ﾁｰｽﾞ', 'ちーず'],
    ['a combining voicing mark', 'こうし\u3099', 'こうじ'],
    ['extra and ideographic spaces', '  rice \u3000\n koji ', 'rice koji'],
    ['curly quotes', '“brewer’s”', '"brewer\'s"'],
    ['variant kanji', '麴 醬油 醗酵 醱酵', '麹 醤油 発酵 発酵'],
    ['a hyphen', 'lactic-acid', 'lactic acid'],
  ])('folds %s', (_name, text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });

  it.each([
    ['voicing marks', 'はばぱ'],
    ['punctuation', '5% "a" [b] (c) .*_\\'],
  ])('keeps %s', (_name, text) => {
    expect(normalizeSearchText(text)).toBe(text);
  });
});

describe('splitSearchWords', () => {
  it('splits a query into normalized words at any whitespace', () => {
    expect(splitSearchWords(' Rice  KŌJI\u3000ミソ ')).toEqual(['rice', 'koji', 'みそ']);
  });

  it.each(['', ' \u3000 ', '\u0304'])('returns no word for the query %j', (query) => {
    expect(splitSearchWords(query)).toEqual([]);
  });
});

describe('findMatchRanges', () => {
  it('returns every occurrence of every word, in text order', () => {
    expect(findMatchRanges('Koji, miso, koji', ['miso', 'koji'].map(createTypedSpelling))).toEqual([
      { start: 0, end: 4 },
      { start: 6, end: 10 },
      { start: 12, end: 16 },
    ]);
  });

  it('merges overlapping matches', () => {
    expect(
      findMatchRanges('fermentation', ['ferment', 'mentation'].map(createTypedSpelling)),
    ).toEqual([{ start: 0, end: 12 }]);
  });

  it('does not match a kana whose voicing mark is a separate character', () => {
    expect(findMatchRanges('ｶﾞｽ', ['か'].map(createTypedSpelling))).toEqual([]);
  });

  it.each([
    ['a combining diacritic', 'ko\u0304ji mold', 'koji', 'ko\u0304ji'],
    ['half-width voicing marks', 'ﾊﾟﾝとｺｳｼﾞ菌', 'こうじ', 'ｺｳｼﾞ'],
    ['a character that expands', '60℃でアミラーゼが働く', 'あみらーぜ', 'アミラーゼ'],
    ['a surrogate pair', '🍶 Sake cup', 'sake', 'Sake'],
    ['extra spaces', '  rice   Koji mold', 'koji', 'Koji'],
  ])('returns offsets into an original text with %s', (_name, text, word, expectedMatch) => {
    const ranges = findMatchRanges(text, [word].map(createTypedSpelling));

    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual([expectedMatch]);
  });
});
