import { buildSearchIndex, getEntryId, searchEntries } from '../../../tests/support/searchIndex';
import { getQuestion, getTestBank } from '../../../tests/support/testContent';
import { createMemo } from '../../../tests/support/testData';
import { createBank, type QuestionText } from '../content/bank';
import { indexByQuestionId } from '../study/questionMap';

/** Indexes the fixed glossary and one question for each of `texts`, with ids from c1-001. */
function createIndex(texts: Partial<QuestionText>[]) {
  const questions = texts.map((text, index) => {
    const question = getQuestion(`c1-00${index + 1}`);
    return { ...question, terms: [], en: { ...question.en, ...text } };
  });
  return buildSearchIndex(createBank({ ...getTestBank(), questions, paperQuestions: [] }), 'en');
}

function findMatchingStems(query: string, stems: string[]) {
  return searchEntries(createIndex(stems.map((stem) => ({ stem }))), query).flatMap((entry) =>
    entry.type === 'question' ? entry.question.en.stem : [],
  );
}

function createMemoScope(memoText: string) {
  return { memos: indexByQuestionId([createMemo('c1-001', memoText)]) };
}

describe('text matching', () => {
  it.each([
    ['letter case', 'MISO', 'miso'],
    ['Latin diacritics', 'surströmming', 'surstromming'],
    ['Latin character width', 'ＧＡＢＡ', 'GABA'],
    ['kana width', 'ﾃﾝﾍﾟ', 'テンペ'],
    ['hiragana against katakana', 'きむち', 'キムチ'],
    ['extra spaces', ' soy \u3000 sauce ', 'soy sauce'],
  ])('ignores %s, in the query and in the text', (_name, firstText, secondText) => {
    expect(findMatchingStems(firstText, [secondText, 'natto'])).toEqual([secondText]);
    expect(findMatchingStems(secondText, [firstText, 'natto'])).toEqual([firstText]);
  });

  it.each([
    ['はん', 'ハン'],
    ['ばん', 'バン'],
    ['ぱん', 'パン'],
    ['は', 'ハン'],
  ])('distinguishes voicing marks: %s finds only %s', (query, expectedStem) => {
    expect(findMatchingStems(query, ['ハン', 'バン', 'パン'])).toEqual([expectedStem]);
  });

  it.each(['%', '_', '"', "'", '"salt"', '[', '[a-z]', '(', '(salt)', '「', '.*', '\\'])(
    'treats the query %j as plain text',
    (query) => {
      expect(findMatchingStems(query, ['salt', `salt ${query}`])).toEqual([`salt ${query}`]);
    },
  );

  it('requires every word, in any order', () => {
    const stems = findMatchingStems('vinegar rice', ['rice wine', 'rice vinegar', 'malt vinegar']);

    expect(stems).toEqual(['rice vinegar']);
  });

  it('finds a Latin word at either end of a longer one, but not inside it', () => {
    expect(findMatchingStems('gari', ['garish', 'nigari', 'Bulgaria'])).toEqual([
      'garish',
      'nigari',
    ]);
  });

  it('finds a short Latin word only at the start of a longer one', () => {
    expect(findMatchingStems('gin', ['ginger', 'origin'])).toEqual(['ginger']);
  });

  it('folds the long vowels of romaji that the glossary lacks', () => {
    expect(findMatchingStems('toukyou', ['Tokyo', 'Kyoto'])).toEqual(['Tokyo']);
  });

  it.each([
    ['flour', 'flor'],
    ['house', 'those'],
  ])('does not fold the English word %s into %s', (query, stem) => {
    expect(findMatchingStems(query, [stem])).toEqual([]);
  });

  it('ignores a single letter, so that starting a second word keeps the results', () => {
    expect(findMatchingStems('natto q', ['natto', 'tofu'])).toEqual(['natto']);
  });

  it('returns every question for an empty query, so that a filter alone lists them', () => {
    expect(findMatchingStems('', ['natto', 'miso'])).toEqual(['natto', 'miso']);
  });
});

describe('memos', () => {
  const index = createIndex([{ stem: 'Which enzyme?', explanation: 'Lipase' }]);

  it('match together with the fields of their question', () => {
    const entries = searchEntries(index, 'enzyme lipase amazake', createMemoScope('Amazake too'));

    expect(entries).toMatchObject([{ type: 'memo', question: { id: 'c1-001' } }]);
  });

  it('are found by another spelling of a term', () => {
    const entries = searchEntries(index, 'kouji', createMemoScope('糀の甘酒'));

    expect(entries.map(getEntryId)).toEqual(['koji', 'c1-001']);
  });

  it.each([
    ['edited', createMemoScope('Mirin too')],
    ['deleted', {}],
  ])('are no longer found once %s', (_name, nextScope) => {
    searchEntries(index, 'amazake', createMemoScope('Amazake too'));

    expect(searchEntries(index, 'amazake', nextScope)).toEqual([]);
  });
});

describe('the order of results', () => {
  const index = createIndex([
    { explanation: 'Rice wine' },
    { stem: 'Barley wine', explanation: 'Rice' },
    { stem: 'Rice wine' },
  ]);

  it.each([
    ['stem matches first, otherwise in study order', 'wine', ['c1-002', 'c1-003', 'c1-001']],
    ['the stem with the most query words first', 'rice wine', ['c1-003', 'c1-002', 'c1-001']],
  ])('has %s', (_name, query, expectedIds) => {
    expect(searchEntries(index, query).map(getEntryId)).toEqual(expectedIds);
  });

  it('has each lesson once, however many of its sections match', () => {
    const lessonIds = getTestBank().lessons.map(({ id }) => id);

    expect(searchEntries(index, 'section').map(getEntryId)).toEqual(lessonIds);
  });
});
