import {
  createFreeBank,
  findChapter,
  findQuestions,
  getChoiceText,
  getTopicQuestions,
  restrictBankToPapers,
  shuffleChoiceIndexes,
} from './bank';
import { createSeededRandom } from '../../../dev/seededRandom';
import { bankWithPapers, freeBank, fullBank } from '../../../tests/support/fixedBank';
import {
  createFixedContent,
  createQuestionEntry,
  listIdRange,
  listPaperQuestionIds,
} from '../../../tests/support/fixedContent';
import { loadBank } from '../../state/bank';

describe('createFreeBank', () => {
  it('holds only the practice questions of chapter 1', () => {
    const bank = createFreeBank(bankWithPapers);

    expect(bank.chapters.map(({ id }) => id)).toEqual([1]);
    expect(bank.questions.map(({ id }) => id)).toEqual(listIdRange(1, 1, 50));
    expect([...bank.questionsById.keys()]).toEqual(listIdRange(1, 1, 50));
  });

  it('holds only the lessons of chapter 1', () => {
    expect(freeBank.lessons.map(({ topic }) => topic.chapterId)).toEqual([1, 1, 1, 1, 1]);
  });

  it('holds the terms that a free lesson teaches, and not those of a locked one', () => {
    expect(freeBank.terms.map(({ id }) => id)).toEqual(['hakko', 'koji']);
  });

  it.each([
    ['question', { 'c1-001': { termIds: ['miso'] } }],
    ['lesson', { 'lesson-1-1': { introduction: { en: 'Miso', ja: '[味噌](miso)' } } }],
  ])('holds a term of a locked chapter that a free %s uses', (_name, overridesById) => {
    const bank = createFreeBank(loadBank(createFixedContent(overridesById)));

    expect(bank.termsById.has('miso')).toBe(true);
  });
});

describe('restrictBankToPapers', () => {
  it('removes the other papers from the list and from the index', () => {
    const bank = restrictBankToPapers(bankWithPapers, [2]);

    expect(bank.paperQuestions.map(({ id }) => id)).toEqual(listPaperQuestionIds(2));
    expect([...bank.questionsById.keys()].slice(300)).toEqual(listPaperQuestionIds(2));
  });
});

describe('findChapter', () => {
  it('finds a chapter by id', () => {
    expect(findChapter(fullBank, 4)?.title.en).toBe('Around the world');
  });

  it('returns undefined for a locked chapter', () => {
    expect(findChapter(freeBank, 4)).toBeUndefined();
  });
});

describe('getTopicQuestions', () => {
  it('returns the questions of one topic, in study order', () => {
    const questions = getTopicQuestions(fullBank, 'topic-2-5');

    expect(questions.map(({ id }) => id)).toEqual(listIdRange(2, 41, 50));
  });
});

describe('findQuestions', () => {
  it('keeps the requested order and skips locked and missing ids', () => {
    const questions = findQuestions(freeBank, ['c1-007', 'c2-001', 'c1-999', 'c1-002']);

    expect(questions.map(({ id }) => id)).toEqual(['c1-007', 'c1-002']);
  });
});

describe('shuffleChoiceIndexes', () => {
  it('returns each choice index once', () => {
    expect(shuffleChoiceIndexes(createSeededRandom(7)).sort()).toEqual([0, 1, 2, 3]);
  });

  it('produces all 24 orders over repeated presentations', () => {
    const random = createSeededRandom(7);

    const orders = Array.from({ length: 500 }, () => shuffleChoiceIndexes(random).join());

    expect(new Set(orders).size).toBe(24);
  });
});

describe('getChoiceText', () => {
  const questionText = createQuestionEntry('c1-001').en;

  it('returns the choice at its index in the bank', () => {
    expect(getChoiceText(questionText, 3)).toBe('Choice c1-001/3');
  });

  it('throws a RangeError that names an index out of range', () => {
    expect(() => getChoiceText(questionText, 4)).toThrow(RangeError);
    expect(() => getChoiceText(questionText, 4)).toThrow('choiceIndex must be 0-3, received 4');
  });
});
