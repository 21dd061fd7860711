import type { Walkthrough } from './walkthrough';

export const examWalkthroughs: Record<string, Walkthrough> = {
  async captureFullExam(app, captureState) {
    const { t, page } = app;
    await app.launchApp({
      ownedProductId: 'unlock_all',
      sampleAnswerCount: 486,
      adStatus: 'house',
    });
    await app.pressButton(t('exam.title'));
    await app.pressControl(page.getByRole('radio', { name: t('exam.types.full') }));
    await captureState('exam-setup');
    await app.pressButton(t('exam.start'));
    await app.answerQuestions(4, true);
    await app.pressButton(t('exam.flag'));
    await app.answerQuestions(2, false);
    await app.pressChoice(true);
    await captureState('exam');
    await app.goBack();
    await app.pressButton(t('exam.start'));
    await captureState('exam-replace');
    await app.pressButton(t('common.cancel'));
    await app.pressRow(t('exam.resume'));
    await app.getButton(t('exam.overview')).waitFor();
    await page.clock.fastForward('58:00');
    await app.pressButton(t('exam.overview'));
    await captureState('exam-grid');
    await app.pressButton(t('exam.submitExam'));
    await captureState('exam-blanks');
    await app.pressButton(t('exam.submitAnyway'));
    await captureState('exam-result-not-passed');
  },

  async captureShortExam(app, captureState) {
    const { t } = app;
    await app.launchApp({ adStatus: 'house' });
    await app.pressButton(t('exam.title'));
    await captureState('exam-setup-locked');
    await app.pressButton(t('exam.start'));
    await app.answerQuestions(3, false);
    await app.answerQuestions(16, true);
    await app.pressChoice(true);
    await captureState('exam-last-question');
    await app.pressButton(t('exam.submit'));
    await captureState('exam-result-passed');
  },

  async captureExamCountdown(app, captureState) {
    const { t, page } = app;
    await app.launchApp({ sampleAnswerCount: 12_000, adStatus: 'failed' });
    await app.pressButton(t('settings.title'));
    await app.pickDate(t('examDate.title'), '2027-10-24');
    await app.goBack();
    await captureState('home-final-days');
    await page.clock.fastForward('48:00:00');
    await captureState('home-exam-day');
    await page.clock.fastForward('24:00:00');
    await captureState('home-exam-past');
  },
};
