import type { Walkthrough } from './walkthrough';
import { createSampleHistory } from '../../dev/sampleHistory';
import { getPaperQuestions, type Bank, type PaperId } from '../../src/utils/content/bank';
import type { ExamResult } from '../../src/utils/exam/mockExam';

export const progressWalkthroughs: Record<string, Walkthrough> = {
  async captureFreeProgress(app, captureState) {
    await app.launchApp({ sampleAnswerCount: 270 });
    await app.pressButton(app.t('progress.title'));
    await captureState('progress-free');
    await app.goBack();
    await app.pressButton(app.t('weakSpots.title'));
    await captureState('weak-spots-free');
    await app.pressRow(app.t('weakSpots.missCount', { count: 2 }));
    await captureState('question-weak');
  },

  async capturePaperProgress(app, captureState) {
    const { t, bank } = app;
    const history = createSampleHistory(bank, 1020, '2027-10-22');
    const examResults = [
      createPaperResult(bank, 1, 63, '2027-10-12'),
      ...history.examResults.slice(-3),
      createPaperResult(bank, 2, 74, '2027-10-22'),
    ];
    await app.launchWithStudyData({ ownedProductId: 'unlock_all' }, { ...history, examResults });
    await app.pressButton(t('progress.title'));
    await captureState('progress-papers');
  },
};

function createPaperResult(
  bank: Bank,
  paperId: PaperId,
  correctCount: number,
  localDay: string,
): ExamResult {
  return {
    type: 'full',
    paperId,
    submittedAt: `${localDay}T00:00:00.000Z`,
    durationMs: 50 * 60_000,
    items: getPaperQuestions(bank, paperId).map(({ id, correctIndex }, itemIndex) => ({
      questionId: id,
      chosenIndex: itemIndex < correctCount ? correctIndex : null,
      isCorrect: itemIndex < correctCount,
    })),
    flaggedQuestionIds: [],
    practicedCount: 0,
  };
}
