import { bundledBank } from './bundledBank';
import { stripMarkup } from '../../src/utils/content/markup';
import { findDetailField } from '../../src/utils/contentSearch/excerpt';
import { listQuerySpellings, createQuery } from '../../src/utils/contentSearch/searchQuery';
import { findMatchRanges } from '../../src/utils/search';
import { buildSearchIndex, getEntryId, searchEntries } from '../support/searchIndex';

const indexByLanguage = {
  en: buildSearchIndex(bundledBank, 'en'),
  ja: buildSearchIndex(bundledBank, 'ja'),
};

describe.each(['en', 'ja'] as const)('searching the content in %s', (language) => {
  const index = indexByLanguage[language];

  function findIds(query: string, type: 'term' | 'lesson' | 'question') {
    return searchEntries(index, query)
      .filter((entry) => entry.type === type)
      .map(getEntryId);
  }

  it.each(['koji', 'こうじ'])(
    'lists compounds of 麹 before foods made with it, for %s',
    (query) => {
      const expectedEntry = { term: { text: expect.stringContaining('麹') } };

      expect(searchEntries(index, query).slice(0, 10)).toMatchObject(Array(10).fill(expectedEntry));
    },
  );

  describe.each([
    ['みそ', '味噌'],
    ['miso', '味噌'],
    ['こうじ', '麹'],
    ['koji', '麹'],
    ['kouji', '麹'],
    ['shouyu', '醤油'],
    ['しょう油', '醤油'],
    ['しょーゆ', '醤油'],
    ['soy sauce', '醤油'],
    ['yogurt', 'ヨーグルト'],
    ['yoghurt', 'ヨーグルト'],
    ['mold', 'カビ'],
    ['mould', 'カビ'],
    ['lactic acid', '乳酸'],
    ['lactic-acid', '乳酸'],
    ['nyuusan', '乳酸'],
    ['醗酵', '発酵'],
    ['katsuobushi', '鰹節'],
    ['かつお節', '鰹節'],
  ])('for %s', (query, headword) => {
    it(`lists the glossary entry ${headword} first`, () => {
      expect(searchEntries(index, query)[0]).toMatchObject({ term: { text: headword } });
    });

    it.each(['lesson', 'question'] as const)(`finds each %s that ${headword} finds`, (type) => {
      const expectedIds = findIds(headword, type).sort();

      expect(expectedIds).not.toEqual([]);
      expect(findIds(query, type).sort()).toEqual(expectedIds);
    });
  });

  it('for 麹 finds every question with 麹 in a term', () => {
    const expectedIds = bundledBank.questions
      .filter(({ terms }) => terms.some(({ text }) => text.includes('麹')))
      .map(({ id }) => id);

    expect(expectedIds).not.toEqual([]);
    expect(findIds('麹', 'question')).toEqual(expect.arrayContaining(expectedIds));
  });

  it('for a whole stem finds its question', () => {
    const missingIds = bundledBank.questions
      .filter(
        ({ id, [language]: text }) => !findIds(stripMarkup(text.stem), 'question').includes(id),
      )
      .map(({ id }) => id);

    expect(missingIds).toEqual([]);
  });

  it('for a term lists the section that teaches it first', () => {
    const { sectionId } = bundledBank.terms.find(({ text }) => text === '鰹節')!;

    const firstLesson = searchEntries(index, '鰹節').find(({ type }) => type === 'lesson');

    expect(firstLesson).toMatchObject({ section: { id: sectionId } });
  });
});

describe("the glossary's spellings", () => {
  function listMatches(query: string, text: string) {
    const spellings = listQuerySpellings(createQuery(query, indexByLanguage.ja));
    return findMatchRanges(text, spellings).map(({ start, end }) => text.slice(start, end));
  }

  it.each([
    ['みそ蔵', '古い味噌蔵です', '味噌蔵'],
    ['わさびしょうゆ', '刺身にわさび醤油', 'わさび醤油'],
    ['mould', 'アオカビが生える', 'カビ'],
  ])('let %s match in %s', (query, text, expectedMatch) => {
    expect(listMatches(query, text)).toEqual([expectedMatch]);
  });

  it.each([
    ['みそ', 'サラミソーセージ'],
    ['酢', '発酵します'],
    ['蘇', 'so it sours'],
    ['照り', 'bacteria'],
    ['テンペ', 'temperature'],
    ['gari', '仕上がり'],
    ['hishio', '濃口醤油'],
    ['α-EG', 'egg'],
    ['aerobic', 'anaerobic'],
    ['ホップ', 'shops'],
    ['紅茶', '後発酵茶（こうはっこうちゃ）'],
  ])('do not let %s match in %s', (query, text) => {
    expect(listMatches(query, text)).toEqual([]);
  });
});

it('reports "To ripen" as a wrong choice of the question on fervere', () => {
  const index = indexByLanguage.en;
  const entry = searchEntries(index, 'ripen').find((result) => getEntryId(result) === 'c1-002')!;

  const field = findDetailField(entry, createQuery('ripen', index), 'en');

  expect(field).toEqual({ type: 'wrongChoice', text: 'To ripen' });
});
