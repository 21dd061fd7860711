import { parseBanks, type BankContent, type ContentError } from './bankValidation';
import { createQuestion } from '../../tests/support/syntheticBank';

const VALID_QUESTION = createQuestion('c1-001', {
  terms: [{ text: '麹', kana: 'こうじ', romaji: 'kōji' }],
});

const TRANSLATION = {
  id: 'c1-001',
  stem: '問題文',
  choices: ['選択肢0', '選択肢1', '選択肢2', '選択肢3'],
  explanation: '解説',
  choiceNotes: [null, '注1', '注2', '注3'],
};

function parseContent(overrides: Partial<BankContent> = {}) {
  const content: BankContent = {
    chapters: [
      { id: 1, title: 'Chapter 1', topics: ['Topic 1'], free: true },
      { id: 2, title: 'Chapter 2', topics: ['Topic 2'], free: false },
    ],
    questions: [VALID_QUESTION],
    japaneseChapters: [{ id: 1, title: '第1章', topics: ['トピック1'] }],
    japaneseQuestions: [TRANSLATION],
    ...overrides,
  };
  const errors: ContentError[] = [];
  const banks = parseBanks(content, (error) => errors.push(error));
  return { banks, errors };
}

describe('parseBanks with valid content', () => {
  it('keeps the question and reports no error', () => {
    const { banks, errors } = parseContent();

    expect(banks.en.questions).toEqual([VALID_QUESTION]);
    expect(errors).toEqual([]);
  });

  it('combines the Japanese text with the English answer key and terms', () => {
    const { banks } = parseContent({ japaneseQuestions: [{ ...TRANSLATION, correctIndex: 3 }] });

    expect(banks.ja.questions).toEqual([
      { ...VALID_QUESTION, ...TRANSLATION, correctIndex: 0, topicTitle: 'トピック1' },
    ]);
  });

  it('translates chapter and topic titles and keeps their ids', () => {
    const { banks } = parseContent();

    expect(banks.ja.chapters[0]).toEqual({
      id: 1,
      title: '第1章',
      topics: [{ id: 'Topic 1', chapterId: 1, title: 'トピック1' }],
      free: true,
    });
  });
});

describe.each([
  ['three choices', { choices: ['A', 'B', 'C'] }, 'choices'],
  ['five choices', { choices: ['A', 'B', 'C', 'D', 'E'] }, 'choices'],
  ['two choices that are equal when trimmed', { choices: ['A', 'B', 'C', 'A '] }, 'choices'],
  ['an empty choice', { choices: ['A', '', 'C', 'D'] }, 'choices.1'],
  ['correctIndex 4', { correctIndex: 4 }, 'correctIndex'],
  ['correctIndex -1', { correctIndex: -1 }, 'correctIndex'],
  ['a string as correctIndex', { correctIndex: '1' }, 'correctIndex'],
  ['a blank stem', { stem: '  ' }, 'stem'],
  ['no explanation', { explanation: undefined }, 'explanation'],
  ['three choice notes', { choiceNotes: ['A', 'B', 'C'] }, 'choiceNotes'],
  ['a term without kana', { terms: [{ text: '麹', romaji: 'kōji' }] }, 'terms.0.kana'],
  ['an unknown chapter', { chapter: 7 }, 'chapter 7'],
  ['a topic of another chapter', { topic: 'Topic 2' }, 'topic "Topic 2"'],
])('parseBanks with a question that has %s', (_name, overrides, expectedCause) => {
  const questions = [{ ...createQuestion('c1-002'), ...overrides }, VALID_QUESTION];

  it('excludes only that question, in both languages', () => {
    const { banks } = parseContent({ questions });

    expect(banks.en.questions.map(({ id }) => id)).toEqual(['c1-001']);
    expect(banks.ja.questions.map(({ id }) => id)).toEqual(['c1-001']);
  });

  it('reports its id and the cause', () => {
    const { errors } = parseContent({ questions });

    expect(errors).toEqual([
      { questionId: 'c1-002', language: 'en', cause: expect.stringContaining(expectedCause) },
    ]);
  });
});

describe('parseBanks with an unusable id', () => {
  it.each([null, 'text', {}])('reports the entry %j by its index', (entry) => {
    const { errors } = parseContent({ questions: [VALID_QUESTION, entry] });

    expect(errors).toMatchObject([{ questionId: 'at index 1' }]);
  });

  it('keeps the first of two questions with the same id and reports the second', () => {
    const duplicate = createQuestion('c1-001', { stem: 'Second stem' });

    const { banks, errors } = parseContent({ questions: [VALID_QUESTION, duplicate] });

    expect(banks.en.questions).toEqual([VALID_QUESTION]);
    expect(errors).toEqual([{ questionId: 'c1-001', language: 'en', cause: 'id: must be unique' }]);
  });
});

describe('parseBanks with incomplete Japanese content', () => {
  const invalidTranslation = { ...TRANSLATION, choices: ['選択肢0'] };

  it.each([
    ['invalid', [invalidTranslation]],
    ['missing', []],
  ])('keeps the English text when a translation is %s', (_name, japaneseQuestions) => {
    const { banks } = parseContent({ japaneseQuestions });

    expect(banks.ja.questions).toEqual([{ ...VALID_QUESTION, topicTitle: 'トピック1' }]);
  });

  it('reports an invalid translation with its language', () => {
    const { errors } = parseContent({ japaneseQuestions: [invalidTranslation] });

    expect(errors).toMatchObject([{ questionId: 'c1-001', language: 'ja' }]);
  });

  it('keeps the English titles of an untranslated chapter', () => {
    const { banks } = parseContent({ japaneseChapters: [] });

    expect(banks.ja.chapters[0]).toMatchObject({
      title: 'Chapter 1',
      topics: [{ title: 'Topic 1' }],
    });
  });
});
