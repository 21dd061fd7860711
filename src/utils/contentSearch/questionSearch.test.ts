import { createExcerpt, searchQuestions } from './questionSearch';
import { getQuestion, getTestBank } from '../../../tests/support/testContent';
import { createMemo } from '../../../tests/support/testData';
import type { Question, QuestionText } from '../content/bank';
import type { Term } from '../content/term';
import { splitSearchWords } from '../search';
import type { Memo } from '../study/memo';
import { indexByQuestionId } from '../study/questionMap';

function createQuestion(id: string, text: Partial<QuestionText> = {}, terms: Term[] = []) {
  const question = getQuestion(id);
  return { ...question, terms, en: { ...question.en, ...text } };
}

const QUESTION = createQuestion(
  'c1-001',
  {
    stem: 'Which enzyme breaks down starch?',
    choices: ['Amylase', 'Protease', 'Lipase', 'Cellulase'],
    explanation: 'Starch becomes sugar by saccharification.',
  },
  [getTestBank().termsById.get('koji')!],
);

function runSearch(query: string, questions: Question[], memos: Memo[] = []) {
  return searchQuestions(questions, indexByQuestionId(memos), splitSearchWords(query), 'en');
}

function findMatchingStems(query: string, stems: string[]) {
  const questions = stems.map((stem, index) => createQuestion(`c1-00${index + 1}`, { stem }));
  return runSearch(query, questions).map(({ question }) => question.en.stem);
}

describe('searchQuestions fields', () => {
  it('finds a partly typed word in the stem, with no detail field', () => {
    const results = runSearch('enzy', [QUESTION, createQuestion('c1-002')]);

    expect(results).toMatchObject([{ question: { id: 'c1-001' }, detailField: undefined }]);
  });

  it.each([
    ['lipase', 'choice', 'Lipase'],
    ['sugar', 'explanation', 'Starch becomes sugar by saccharification.'],
    ['麹', 'term', '麹 こうじ kōji'],
    ['こうじ', 'term', '麹 こうじ kōji'],
    ['koji', 'term', '麹 こうじ kōji'],
    ['amazake', 'memo', 'Amazake too'],
  ])('finds %s in the %s and returns that field', (query, type, text) => {
    const questions = [QUESTION, createQuestion('c1-002')];

    const results = runSearch(query, questions, [createMemo('c1-001', 'Amazake too')]);

    expect(results).toMatchObject([{ question: { id: 'c1-001' }, detailField: { type, text } }]);
  });

  it('returns the memo as the detail of a stem match', () => {
    const results = runSearch('enzyme', [QUESTION], [createMemo('c1-001', 'Amazake too')]);

    expect(results[0]?.detailField?.text).toBe('Amazake too');
  });

  it.each([
    ['edited', [createMemo('c1-001', 'Mirin too')]],
    ['deleted', []],
  ])('no longer finds the text of a memo that was %s after a search', (_name, nextMemos) => {
    runSearch('amazake', [QUESTION], [createMemo('c1-001', 'Amazake too')]);

    expect(runSearch('amazake', [QUESTION], nextMemos)).toEqual([]);
  });
});

describe('searchQuestions text matching', () => {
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

  it('lets the words match in different fields', () => {
    const results = runSearch(
      'enzyme lipase amazake',
      [QUESTION],
      [createMemo('c1-001', 'Amazake too')],
    );

    expect(results).toHaveLength(1);
  });

  it('returns every question for an empty query, so that a filter alone lists them', () => {
    expect(findMatchingStems('', ['natto', 'miso'])).toEqual(['natto', 'miso']);
  });
});

describe('searchQuestions order', () => {
  const questions = [
    createQuestion('c1-001', { explanation: 'Rice miso' }),
    createQuestion('c1-002', { stem: 'Barley miso', explanation: 'Rice' }),
    createQuestion('c1-003', { stem: 'Rice miso' }),
  ];

  it.each([
    ['stem matches first, otherwise in study order', 'miso', ['c1-002', 'c1-003', 'c1-001']],
    ['the stem with the most query words first', 'rice miso', ['c1-003', 'c1-002', 'c1-001']],
  ])('lists %s', (_name, query, expectedIds) => {
    expect(runSearch(query, questions).map(({ question }) => question.id)).toEqual(expectedIds);
  });
});

describe('createExcerpt', () => {
  it.each([
    ['joins the lines of a short text', 'rice\n\nKōji', 'rice Kōji'],
    ['starts shortly before a late match', 'abcdef0123456789koji', '…0123456789koji'],
    ['truncates the end', 'koji 0123456789abcdef', 'koji 0123456789a…'],
    ['starts at index 0 without a match', '0123456789abcdefgh', '0123456789abcdef…'],
  ])('%s', (_name, text, expectedExcerpt) => {
    expect(createExcerpt(text, ['koji'], 16)).toBe(expectedExcerpt);
  });

  it('splits no surrogate pair at either end', () => {
    const text = `${'🍶'.repeat(15)}koji${'🍶'.repeat(15)}`;

    expect(createExcerpt(text, ['koji'], 15)).toBe(`…${'🍶'.repeat(10)}koji🍶…`);
  });
});
