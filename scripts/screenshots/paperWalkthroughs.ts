import type { Walkthrough } from './walkthrough';

export const paperWalkthroughs: Record<string, Walkthrough> = {
  async capturePaperResult(app, captureState) {
    const { t, page } = app;
    const scrollToHeading = (name: string): Promise<void> =>
      page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
    await app.launchApp({ ownedProductId: 'unlock_all_no_ads', sampleAnswerCount: 1200 });
    await app.pressButton(t('exam.title'));
    await captureState('papers');
    await app.pressRow(t('exam.paper', { paperId: 2 }));
    await captureState('paper-result');
    await scrollToHeading(t('exam.lessons'));
    await captureState('paper-result-lessons');
    await scrollToHeading(t('exam.answers'));
    await captureState('paper-result-misses');
    await app.pressControl(
      page.getByRole('radio', { name: t('exam.allItems', { itemCount: 100 }) }),
    );
    await captureState('paper-result-all');
  },

  async capturePaperRestart(app, captureState) {
    const { t, page } = app;
    await app.launchApp({ ownedProductId: 'unlock_all_no_ads' });
    await app.pressButton(t('exam.title'));
    await app.pressButton(t('exam.startPaper', { paperId: 1 }));
    await app.answerQuestions(2, true);
    await app.goBack();
    await captureState('papers-in-progress');
    await app.pressControl(page.getByRole('radio', { name: t('exam.types.short') }));
    await app.pressButton(t('exam.start'));
    await captureState('paper-replace');
    await app.pressButton(t('exam.replaceConfirm'));
    await app.getButton(t('exam.overview')).waitFor();
    await app.goBack();
    await app.pressControl(page.getByRole('radio', { name: t('exam.paper', { paperId: 1 }) }));
    await captureState('papers-opened');
    await app.pressButton(t('exam.startPaper', { paperId: 1 }));
    await app.pressButton(t('exam.replaceConfirm'));
    await app.pressButton(t('exam.overview'));
    await app.pressButton(t('exam.blankCell', { questionNumber: 73 }));
    await app.pressButton(t('exam.flag'));
    await app.pressButton(t('exam.overview'));
    await captureState('paper-grid');
    await page.clock.fastForward('01:00:00');
    await app.getText(t('exam.timedOut')).waitFor();
    await captureState('paper-result-timed-out');
  },
};
