import type { Walkthrough } from './walkthrough';
import { createSampleHistory } from '../../dev/sampleHistory';
import type { Scenario } from '../../dev/scenario';
import { getChapterQuestions } from '../../src/utils/content/bank';
import { EMPTY_STUDY_DATA, type StudyData } from '../../src/utils/study/studyData';
import type { PreviewApp } from '../preview/PreviewApp';

const TODAY = '2027-10-22';

export const planWalkthroughs: Record<string, Walkthrough> = {
  async capturePlanSetup(app, captureState) {
    const { t } = app;
    await app.launchApp();
    await captureState('plan-first-launch');
    await app.pickDate(t('setup.examDate'), '2027-11-05');
    await captureState('plan-date-saved');
    await app.launchApp();
    await app.pressRow(t('setup.lesson'));
    await app.goBack();
    await app.pressRow(t('setup.reminder'));
    await app.pressButton(t('common.done'));
    await app.getText(t('setup.completeTitle')).waitFor();
    await captureState('plan-setup-complete');
  },

  async capturePlanCatchUp(app, captureState) {
    await importStudyData(app, { ...EMPTY_STUDY_DATA, examDate: '2027-10-24' });
    await captureState('plan-late-start');
    const history = createSampleHistory(app.bank, 600, '2027-10-01');
    await importStudyData(app, { ...history, examDate: '2027-11-05' });
    await captureState('plan-welcome-back');
  },

  async capturePlanPaperDay(app, captureState) {
    const history = createSampleHistory(app.bank, 600, TODAY);
    await importStudyData(app, {
      ...history,
      examResults: [],
      viewedPaperQuestionIds: [],
      examDate: '2027-11-08',
    });
    await captureState('plan-paper-day');
    await app.pressButton(app.t('plan.openPaper', { paperId: 1 }));
    await captureState('plan-papers');
  },

  async capturePlanExamDay(app, captureState) {
    const { t, bank, language } = app;
    const history = createSampleHistory(bank, 600, '2027-10-12');
    const memos = bank.questions
      .filter((_, questionIndex) => questionIndex % 2 === 0)
      .map(({ id }) => ({
        questionId: id,
        text: language === 'ja' ? 'テキストの表も確認する' : 'Check the table too',
        updatedAt: `${TODAY}T00:00:00.000Z`,
      }));
    await importStudyData(app, { ...history, memos, examDate: TODAY });
    await captureState('plan-exam-day');
    await app.pressButton(t('reviewSheet.title'));
    await captureState('sheet-weak');
    await app.pressButton(t('selfTest.start'));
    await captureState('sheet-self-test');
    await selectSheet(app, t('reviewSheet.keyPoints.title'));
    await captureState('sheet-key-points');
  },

  async capturePlanAroundExam(app, captureState) {
    const history = createSampleHistory(app.bank, 600, TODAY);
    // With nothing due and chapter 1 seen, the weak spots are a free user's only step.
    const reviewStates = history.reviewStates.map((state) => ({ ...state, dueDate: '2027-12-01' }));
    await importStudyData(app, { ...history, reviewStates, examDate: '2027-10-23' }, {});
    await captureState('plan-weak-spots');
    await app.page.clock.fastForward(2 * 24 * 60 * 60 * 1000);
    await app.launchApp();
    await captureState('plan-after-exam');
  },

  async capturePlanFreeSheet(app, captureState) {
    const { t } = app;
    const bookmarks = getChapterQuestions(app.bank, 2)
      .slice(0, 3)
      .map(({ id }) => ({ questionId: id, createdAt: `${TODAY}T00:00:00.000Z` }));
    await importStudyData(app, { ...EMPTY_STUDY_DATA, bookmarks, examDate: TODAY }, {});
    await app.pressButton(t('reviewSheet.title'));
    await selectSheet(app, t('reviewSheet.weak.title'));
    await captureState('sheet-empty');
    await selectSheet(app, t('reviewSheet.bookmarks.title'));
    await captureState('sheet-locked');
  },
};

async function importStudyData(
  app: PreviewApp,
  studyData: StudyData,
  scenario: Partial<Scenario> = { ownedProductId: 'unlock_all_no_ads' },
): Promise<void> {
  await app.launchWithStudyData(scenario, studyData);
}

function selectSheet(app: PreviewApp, name: string): Promise<void> {
  return app.pressControl(app.page.getByRole('radio', { name }));
}
