import {
  findChapter,
  findQuestions,
  getChoiceText,
  getTopicQuestions,
  getUnlockedBank,
  shuffleChoiceIndexes,
} from './bank';
import { createSeededRandom } from '../../../dev/seededRandom';
import { freeBank, fullBank } from '../../../tests/support/fixedBank';
import { createQuestionEntry, listIdRange } from '../../../tests/support/fixedContent';

describe('getUnlockedBank', () => {
  it('holds only chapter 1 without unlockAll', () => {
    const bank = getUnlockedBank(fullBank, false);

    expect(bank.chapters.map(({ id }) => id)).toEqual([1]);
    expect(bank.questions.map(({ id }) => id)).toEqual(listIdRange(1, 1, 50));
    expect([...bank.questionsById.keys()]).toEqual(listIdRange(1, 1, 50));
  });

  it('holds every chapter with unlockAll', () => {
    const bank = getUnlockedBank(fullBank, true);

    expect(bank.chapters.map(({ id }) => id)).toEqual([1, 2, 3, 4, 5, 6]);
    expect(bank.questions).toHaveLength(300);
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
