import { bundledBank, contentErrors } from './bundledBank';
import {
  areValidSourceUrls,
  hasKeyPhrase,
  hasValidMarks,
  isPlainText,
  JAPANESE_CHARACTER,
} from './textRules';
import {
  getChapterQuestions,
  getTopicQuestions,
  indexById,
  type Question,
} from '../../src/utils/content/bank';
import { listLinkedTermIds } from '../../src/utils/content/markup';

const { chapters, questions: practiceQuestions, paperQuestions } = bundledBank;
const allQuestions = [...practiceQuestions, ...paperQuestions];

/** Tests expect an empty result, so that a failure lists the ids to correct. */
function findInvalidIds(isValid: (question: Question) => boolean, questions = allQuestions) {
  return questions.filter((question) => !isValid(question)).map(({ id }) => id);
}

describe('start-up validation', () => {
  it('accepts every entry', () => {
    expect(contentErrors).toEqual([]);
  });
});

describe('the chapters', () => {
  const topics = chapters.flatMap((chapter) => chapter.topics);

  it('are numbered 1 to 6', () => {
    expect(chapters.map(({ id }) => id)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('are all paid except chapter 1', () => {
    expect(chapters.filter(({ free }) => free).map(({ id }) => id)).toEqual([1]);
  });

  it('have 50 questions each', () => {
    const questionCounts = chapters.map(({ id }) => getChapterQuestions(bundledBank, id).length);

    expect(questionCounts).toEqual([50, 50, 50, 50, 50, 50]);
  });

  it('have unique topic ids', () => {
    expect(indexById(topics).size).toBe(topics.length);
  });

  it('have a question in every topic', () => {
    expect(topics.filter(({ id }) => getTopicQuestions(bundledBank, id).length === 0)).toEqual([]);
  });

  it('have a Japanese title for each chapter and topic', () => {
    const titles = [...chapters, ...topics].map(({ title }) => title.ja);

    expect(titles.filter((title) => !JAPANESE_CHARACTER.test(title))).toEqual([]);
  });
});

describe.each([
  ['en', /\b(not|except|incorrect|false)\b/i],
  ['ja', /ない(もの|の)は|誤って|誤り|不適切/],
] as const)('the questions in %s', (language, negativeStemPattern) => {
  it('have unique stems', () => {
    const stems = allQuestions.map((question) => question[language].stem);

    expect(stems.filter((stem, index) => stems.indexOf(stem) !== index)).toEqual([]);
  });

  it('have four choices that differ by more than case or width', () => {
    const foldChoice = (choice: string) => choice.normalize('NFKC').toLowerCase();

    const invalidIds = findInvalidIds(
      (question) => new Set(question[language].choices.map(foldChoice)).size === 4,
    );

    expect(invalidIds).toEqual([]);
  });

  it('have a note for each wrong choice only', () => {
    const invalidIds = findInvalidIds((question) =>
      question[language].choiceNotes.every(
        (note, index) => (note === null) === (index === question.correctIndex),
      ),
    );

    expect(invalidIds).toEqual([]);
  });

  it('have at most 10% negative stems in practice', () => {
    const negativeStems = practiceQuestions
      .map((question) => question[language].stem)
      .filter((stem) => negativeStemPattern.test(stem));

    expect(negativeStems.length).toBeLessThanOrEqual(practiceQuestions.length / 10);
  });
});

describe('each practice question', () => {
  it.each<[string, (question: Question) => boolean]>([
    [
      'has an id of the form c<chapter>-<three digits>',
      ({ id, chapter }) => new RegExp(`^c${chapter}-\\d{3}$`).test(id),
    ],
    [
      'has an English explanation of 35 to 90 words',
      ({ en }) => {
        const wordCount = en.explanation.split(/\s+/).length;
        return wordCount >= 35 && wordCount <= 90;
      },
    ],
  ])('%s', (_name, isValid) => {
    expect(findInvalidIds(isValid, practiceQuestions)).toEqual([]);
  });
});

describe('each question', () => {
  it.each<[string, (question: Question) => boolean]>([
    [
      'has no untranslated Japanese stem, explanation or note',
      ({ ja }) =>
        [ja.stem, ja.explanation, ...ja.choiceNotes].every(
          (text) => text === null || JAPANESE_CHARACTER.test(text),
        ),
    ],
    ['has one to three terms', ({ terms }) => terms.length >= 1 && terms.length <= 3],
    ['has sources', ({ sourceUrls }) => areValidSourceUrls(sourceUrls)],
    [
      'points to a lesson section of its chapter',
      ({ sectionId, chapter }) =>
        bundledBank.sectionsById.get(sectionId)?.lesson.topic.chapterId === chapter,
    ],
    [
      'has a key phrase in both explanations',
      ({ en, ja }) => hasKeyPhrase(en.explanation) && hasKeyPhrase(ja.explanation),
    ],
    [
      'has balanced marks and no link in its stems and explanations',
      ({ en, ja }) =>
        [en.stem, ja.stem, en.explanation, ja.explanation].every(
          (text) => hasValidMarks(text) && listLinkedTermIds(text).length === 0,
        ),
    ],
    [
      'has no marks in its choices or notes',
      ({ en, ja }) =>
        [en, ja]
          .flatMap(({ choices, choiceNotes }) => [...choices, ...choiceNotes])
          .every((text) => text === null || isPlainText(text)),
    ],
  ])('%s', (_name, isValid) => {
    expect(findInvalidIds(isValid)).toEqual([]);
  });
});
