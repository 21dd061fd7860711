import * as v from 'valibot';

import { bundledBank } from './bundledBank';
import { bundledContent } from '../../src/state/services/bundledContent';
import { getPaperQuestions, PAPER_IDS, type Question } from '../../src/utils/content/bank';
import { stripMarkup } from '../../src/utils/content/markup';

const MIN_COUNTS_BY_FORM = { origin: 20, naming: 15, negative: 12, ranking: 8, pair: 6, usage: 8 };

/** The editorial fields, which the app does not load. */
const entrySchema = v.object({
  paperId: v.number(),
  form: v.picklist([...Object.keys(MIN_COUNTS_BY_FORM), 'other']),
  practiceQuestionId: v.optional(v.string()),
});

const entries = v.parse(v.array(entrySchema), bundledContent.paperQuestions);
const { chapters, questions, paperQuestions, sectionsById } = bundledBank;

describe.each(PAPER_IDS)('paper %i', (paperId) => {
  const chapterIds = getPaperQuestions(bundledBank, paperId).map(({ chapter }) => chapter);

  it('has 100 questions, 16 or 17 from each chapter', () => {
    const counts = chapters.map(({ id }) => chapterIds.filter((other) => other === id).length);

    expect(counts.sort()).toEqual([16, 16, 17, 17, 17, 17]);
  });

  it.each(Object.entries(MIN_COUNTS_BY_FORM))(
    'has the form %s at least %i times',
    (form, minCount) => {
      const matches = entries.filter((entry) => entry.paperId === paperId && entry.form === form);

      expect(matches.length).toBeGreaterThanOrEqual(minCount);
    },
  );
});

describe('the paper questions', () => {
  const reusedIds = entries.flatMap(({ practiceQuestionId }) => practiceQuestionId ?? []);

  it('ask at least 200 facts that no practice question keys', () => {
    expect(entries.length - reusedIds.length).toBeGreaterThanOrEqual(200);
  });

  it('name an existing practice question when they reuse its fact', () => {
    const practiceIds = new Set(questions.map(({ id }) => id));

    expect(reusedIds.filter((id) => !practiceIds.has(id))).toEqual([]);
  });

  it('have a median Japanese stem of at most 40 characters', () => {
    const lengths = paperQuestions
      .map(({ ja }) => Array.from(stripMarkup(ja.stem)).length)
      .sort((first, second) => first - second);

    expect(lengths[lengths.length / 2]).toBeLessThanOrEqual(40);
  });
});

describe('each paper question', () => {
  it.each<[string, (question: Question) => boolean]>([
    [
      'has an id of the form p<paper>-c<chapter>-<two digits>',
      ({ id, paperId, chapter }) => new RegExp(`^p${paperId}-c${chapter}-\\d{2}$`).test(id),
    ],
    [
      'has an English explanation of 20 to 60 words',
      ({ en }) => {
        const wordCount = en.explanation.split(/\s+/).length;
        return wordCount >= 20 && wordCount <= 60;
      },
    ],
    [
      'names a lesson section of its chapter',
      ({ sectionId, chapter }) => sectionsById.get(sectionId)?.lesson.topic.chapterId === chapter,
    ],
    ['has a source', ({ sourceUrls }) => sourceUrls.length > 0],
  ])('%s', (_name, isValid) => {
    expect(paperQuestions.filter((question) => !isValid(question)).map(({ id }) => id)).toEqual([]);
  });
});
