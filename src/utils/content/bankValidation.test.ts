import { parseBank, type Content, type ContentError } from './bankValidation';
import { createFixedContent, createQuestionEntry } from '../../../tests/support/fixedContent';

const VALID_ENTRY = createQuestionEntry('c1-001', { termIds: ['koji'] });

function parseContent(overrides: Partial<Content> = {}) {
  const content = { ...createFixedContent(), questions: [VALID_ENTRY], ...overrides };
  const errors: ContentError[] = [];
  const bank = parseBank(content, (error) => errors.push(error));
  return { bank, errors };
}

describe('parseBank with valid content', () => {
  it('reports no error', () => {
    expect(parseContent().errors).toEqual([]);
  });

  it('keeps both languages and the answer key in one question', () => {
    const { id, correctIndex, sourceUrls, en, ja } = VALID_ENTRY;

    expect(parseContent().bank.questions).toMatchObject([{ id, correctIndex, sourceUrls, en, ja }]);
  });

  it('resolves the topic id', () => {
    expect(parseContent().bank.questions[0]?.topic).toEqual({
      id: 'topic-1-1',
      chapterId: 1,
      title: { en: 'Topic 1A', ja: 'トピック1A' },
    });
  });

  it('resolves the term ids', () => {
    expect(parseContent().bank.questions[0]?.terms).toMatchObject([{ id: 'koji', text: '麹' }]);
  });
});

describe.each([
  ['three choices', { en: { choices: ['A', 'B', 'C'] } }, 'en.choices'],
  ['five choices', { en: { choices: ['A', 'B', 'C', 'D', 'E'] } }, 'en.choices'],
  [
    'two choices that are equal when trimmed',
    { en: { choices: ['A', 'B', 'C', 'A '] } },
    'distinct',
  ],
  ['an empty choice', { en: { choices: ['A', '', 'C', 'D'] } }, 'en.choices.1'],
  ['one Japanese choice', { ja: { choices: ['選択肢'] } }, 'ja.choices'],
  ['correctIndex 4', { correctIndex: 4 }, 'correctIndex'],
  ['correctIndex -1', { correctIndex: -1 }, 'correctIndex'],
  ['a string as correctIndex', { correctIndex: '1' }, 'correctIndex'],
  ['a blank stem', { en: { stem: '  ' } }, 'en.stem'],
  ['no explanation', { en: { explanation: undefined } }, 'en.explanation'],
  ['three choice notes', { en: { choiceNotes: ['A', 'B', 'C'] } }, 'en.choiceNotes'],
  ['an unknown term', { termIds: ['koji', 'natto'] }, 'termIds.1: unknown id "natto"'],
  ['an unknown topic', { topic: 'topic-1-9' }, 'topic: unknown id "topic-1-9"'],
  ['an unknown chapter', { chapter: 7 }, 'chapter: must be the chapter of topic'],
  ['a topic of another chapter', { topic: 'topic-2-1' }, 'chapter: must be the chapter of topic'],
])('parseBank with a question that has %s', (_name, overrides, expectedCause) => {
  const questions = [createQuestionEntry('c1-002', overrides), VALID_ENTRY];

  it('excludes only that question', () => {
    expect(parseContent({ questions }).bank.questions.map(({ id }) => id)).toEqual(['c1-001']);
  });

  it('reports its id and the cause', () => {
    expect(parseContent({ questions }).errors).toEqual([
      { id: 'c1-002', cause: expect.stringContaining(expectedCause) },
    ]);
  });
});

describe('parseBank with paper questions', () => {
  it('keeps them out of the practice questions', () => {
    const { bank } = parseContent();

    expect(bank.questions).toHaveLength(1);
    expect(bank.paperQuestions).toHaveLength(300);
  });

  it.each([undefined, 4])('reports paperId %s', (paperId) => {
    const paperQuestions = [createQuestionEntry('p1-c1-01', { paperId })];

    expect(parseContent({ paperQuestions }).errors).toEqual([
      { id: 'p1-c1-01', cause: expect.stringContaining('paperId') },
    ]);
  });

  it('excludes one that is filed with the practice questions', () => {
    const questions = [createQuestionEntry('p1-c1-99', { paperId: 1 })];

    expect(parseContent({ questions }).bank.questions).toEqual([]);
  });

  it('reports one that has the id of a practice question', () => {
    const paperQuestions = [{ ...VALID_ENTRY, paperId: 1 }];

    expect(parseContent({ paperQuestions }).errors).toEqual([
      { id: 'c1-001', cause: 'id: must be unique' },
    ]);
  });
});

describe('parseBank with an invalid term', () => {
  it('reports its id and the cause', () => {
    const glossary = [...createFixedContent().glossary, { id: 'natto', text: '納豆' }];

    expect(parseContent({ glossary }).errors).toEqual([
      { id: 'natto', cause: expect.stringContaining('kana') },
    ]);
  });
});

describe('parseBank with an unusable id', () => {
  it.each([null, 'text', {}])('reports the entry %j by its index', (entry) => {
    const { errors } = parseContent({ questions: [VALID_ENTRY, entry] });

    expect(errors).toMatchObject([{ id: 'at index 1' }]);
  });

  it('keeps the first of two questions with the same id and reports the second', () => {
    const duplicate = createQuestionEntry('c1-001', { en: { stem: 'Second stem' } });

    const { bank, errors } = parseContent({ questions: [VALID_ENTRY, duplicate] });

    expect(bank.questions).toMatchObject([{ en: VALID_ENTRY.en }]);
    expect(errors).toEqual([{ id: 'c1-001', cause: 'id: must be unique' }]);
  });
});
