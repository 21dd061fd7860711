import { bundledContent } from '../../src/state/bank';
import type { Question } from '../../src/utils/bank';
import { parseBanks, type ContentError } from '../../src/utils/bankValidation';

type QuestionText = Pick<Question, 'id' | 'stem' | 'choices' | 'explanation' | 'choiceNotes'>;

const JAPANESE_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;

// The raw entries, since validation excludes a faulty entry or falls back to its English text.
const englishQuestions = bundledContent.questions as Omit<Question, 'topicTitle'>[];
const japaneseQuestions = bundledContent.japaneseQuestions as QuestionText[];
const { chapters, japaneseChapters } = bundledContent;

const correctIndexById = new Map(
  englishQuestions.map(({ id, correctIndex }) => [id, correctIndex]),
);

/** Tests expect an empty result, so that a failure lists the ids to correct. */
function findIds<Entry extends QuestionText>(
  questions: Entry[],
  isFaulty: (question: Entry) => boolean,
) {
  return questions.filter(isFaulty).map(({ id }) => id);
}

describe('the chapters', () => {
  it('are numbered 1 to 6', () => {
    expect(chapters.map(({ id }) => id)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('are all paid except chapter 1', () => {
    expect(chapters.filter(({ free }) => free).map(({ id }) => id)).toEqual([1]);
  });

  it('have a question in every topic', () => {
    const emptyTopics = chapters.flatMap(({ id, topics }) =>
      topics.filter(
        (topicId) =>
          !englishQuestions.some(({ chapter, topic }) => chapter === id && topic === topicId),
      ),
    );

    expect(emptyTopics).toEqual([]);
  });

  it('have a Japanese title for each chapter and topic', () => {
    const japaneseTitle = expect.stringMatching(JAPANESE_CHARACTER);

    expect(japaneseChapters).toEqual(
      chapters.map(({ id, topics }) => ({
        id,
        title: japaneseTitle,
        topics: topics.map(() => japaneseTitle),
      })),
    );
  });
});

describe('start-up validation', () => {
  it('accepts all 300 questions in both languages', () => {
    const errors: ContentError[] = [];

    const banks = parseBanks(bundledContent, (error) => errors.push(error));

    expect(errors).toEqual([]);
    expect([banks.en.questions.length, banks.ja.questions.length]).toEqual([300, 300]);
  });
});

describe.each<[string, QuestionText[], RegExp]>([
  ['English', englishQuestions, /\b(not|except|incorrect|false)\b/i],
  ['Japanese', japaneseQuestions, /ない(もの|の)は|誤って|誤り|不適切/],
])('the %s text', (_language, questions, negativeStemPattern) => {
  it('has 50 questions in each chapter', () => {
    const questionCounts = chapters.map(
      (chapter) => questions.filter(({ id }) => id.startsWith(`c${chapter.id}-`)).length,
    );

    expect(questionCounts).toEqual([50, 50, 50, 50, 50, 50]);
  });

  it.each(['id', 'stem'] as const)('has a unique %s for each question', (field) => {
    const values = questions.map((question) => question[field]);

    const faultyIds = findIds(
      questions,
      (question) => values.indexOf(question[field]) !== values.lastIndexOf(question[field]),
    );

    expect(faultyIds).toEqual([]);
  });

  it('has four choices that differ by more than case or width', () => {
    const foldChoice = (choice: string) => choice.normalize('NFKC').toLowerCase().trim();

    const faultyIds = findIds(
      questions,
      ({ choices }) => new Set(choices.map(foldChoice)).size !== 4,
    );

    expect(faultyIds).toEqual([]);
  });

  it('has a note for each wrong choice', () => {
    const faultyIds = findIds(questions, ({ id, choices, choiceNotes }) =>
      choices.some((_, index) => index !== correctIndexById.get(id) && !choiceNotes[index]?.trim()),
    );

    expect(faultyIds).toEqual([]);
  });

  it('has no note for the correct choice', () => {
    const faultyIds = findIds(
      questions,
      ({ id, choiceNotes }) => choiceNotes[correctIndexById.get(id)!] !== null,
    );

    expect(faultyIds).toEqual([]);
  });

  it('has at most 10% negative stems', () => {
    const negativeIds = findIds(questions, ({ stem }) => negativeStemPattern.test(stem));

    const faultyIds = negativeIds.length > questions.length / 10 ? negativeIds : [];

    expect(faultyIds).toEqual([]);
  });
});

describe('each English question', () => {
  it.each<[string, (question: (typeof englishQuestions)[number]) => boolean]>([
    [
      'has an id of the form c<chapter>-<three digits>',
      ({ id, chapter }) => new RegExp(`^c${chapter}-\\d{3}$`).test(id),
    ],
    [
      'has a topic of its chapter',
      ({ chapter, topic }) =>
        chapters.some(({ id, topics }) => id === chapter && topics.includes(topic)),
    ],
    [
      'has an explanation of 35 to 90 words',
      ({ explanation }) => {
        const wordCount = explanation.trim().split(/\s+/).length;
        return wordCount >= 35 && wordCount <= 90;
      },
    ],
    ['has one to three terms', ({ terms }) => terms.length >= 1 && terms.length <= 3],
    [
      'has term readings without kanji',
      ({ terms }) => terms.every(({ kana }) => !/\p{Script=Han}/u.test(kana)),
    ],
    [
      'has romaji without Japanese characters',
      ({ terms }) => terms.every(({ romaji }) => !JAPANESE_CHARACTER.test(romaji)),
    ],
  ])('%s', (_name, isValid) => {
    expect(findIds(englishQuestions, (question) => !isValid(question))).toEqual([]);
  });
});

describe('the Japanese questions', () => {
  it('have the same ids as the English ones, in the same order', () => {
    expect(japaneseQuestions.map(({ id }) => id)).toEqual(englishQuestions.map(({ id }) => id));
  });

  it('have no untranslated stem, explanation or note', () => {
    const faultyIds = findIds(japaneseQuestions, ({ stem, explanation, choiceNotes }) =>
      [stem, explanation, ...choiceNotes].some((text) => text && !JAPANESE_CHARACTER.test(text)),
    );

    expect(faultyIds).toEqual([]);
  });

  it('do not repeat the answer key', () => {
    expect(findIds(japaneseQuestions, (question) => 'correctIndex' in question)).toEqual([]);
  });
});
