import type { Walkthrough } from './walkthrough';
import { getLessonQuestions } from '../../src/utils/content/lesson';
import { stripMarkup } from '../../src/utils/content/markup';
import type { PreviewApp } from '../preview/PreviewApp';

/** Six days of sample history, which leave two questions of chapter 1 unseen. */
const SIX_DAY_ANSWER_COUNT = 180;
/** Leaves four questions of chapter 6 unseen. */
const NEARLY_FINISHED_ANSWER_COUNT = 1110;

async function startNewQuestions(app: PreviewApp, chapterId: number): Promise<void> {
  await app.openChapter(chapterId);
  await app.pressButton(app.t('chapter.startNew'));
}

export const resultWalkthroughs: Record<string, Walkthrough> = {
  async captureResultChapter(app, captureState) {
    await app.launchApp({
      ownedProductId: 'unlock_all_no_ads',
      sampleAnswerCount: SIX_DAY_ANSWER_COUNT,
    });
    await startNewQuestions(app, 1);
    await app.answerQuestions(4, false);
    await captureState('result-chapter');
    await app.pressButton(app.t('resultStep.titled', { title: app.getChapterTitle(2) }));
    await captureState('result-next-chapter');
  },

  async captureResultUnlock(app, captureState) {
    await app.launchApp({ adStatus: 'house', sampleAnswerCount: SIX_DAY_ANSWER_COUNT });
    await startNewQuestions(app, 1);
    await app.answerQuestions(2, true);
    await captureState('result-chapter-unlock');
  },

  async captureResultAllChapters(app, captureState) {
    await app.launchApp({
      ownedProductId: 'unlock_all_no_ads',
      sampleAnswerCount: NEARLY_FINISHED_ANSWER_COUNT,
    });
    await startNewQuestions(app, 6);
    await app.answerQuestions(4, true);
    await captureState('result-all-chapters');
  },

  async captureResultStreak(app, captureState) {
    const [lesson] = app.bank.lessons;
    if (!lesson) throw new Error('bank.lessons is empty');
    await app.launchApp({ adStatus: 'house', sampleAnswerCount: SIX_DAY_ANSWER_COUNT });
    await app.openChapter(1);
    await app.pressRow(lesson.title[app.language]);
    await app.pressButton(app.t('lesson.practice'));
    await app.answerQuestions(1, false);
    await app.answerQuestions(getLessonQuestions(app.bank, lesson.id).length, true);
    await captureState('result-streak');
  },

  async captureProblemReport(app, captureState) {
    const { t } = app;
    const stem = stripMarkup(app.bank.questions[0]?.[app.language].stem ?? '');
    await app.launchApp({ reportResult: 'noMailApp' });
    await app.pressButton(t('search.title'));
    await app.page.getByRole('searchbox').fill(stem);
    await app.pressRow(stem);
    await app.pressButton(t('lesson.sources'));
    await app.getButton(t('report.button')).scrollIntoViewIfNeeded();
    await captureState('question-sources');
    await app.pressButton(t('report.button'));
    await captureState('report-no-mail-app');
  },
};
