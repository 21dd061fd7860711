import type { Walkthrough } from './walkthrough';

export const resumeWalkthroughs: Record<string, Walkthrough> = {
  async captureSetConflict(app, captureState) {
    const { t } = app;
    await app.launchApp();
    await app.openChapter(1);
    await app.pressButton(t('chapter.allInOrder'));
    await app.answerQuestions(2, true);
    await app.pressChoice(false);
    await app.getButton(t('common.next')).waitFor();
    await app.goBack();
    await captureState('chapter-resume');
    await app.pressButton(t('chapter.startNew'));
    await captureState('set-conflict');
    await app.pressButton(t('home.resume'));
    await captureState('quiz-resumed-feedback');
  },
};
