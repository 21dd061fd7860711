import type { Walkthrough } from './walkthrough';
import { getOtherLanguage } from '../../src/utils/language';

export const quizWalkthroughs: Record<string, Walkthrough> = {
  async captureQuizStates(app, captureState) {
    const { t, language } = app;
    await app.launchApp();
    await app.openChapter(1);
    await app.pressButton(t('chapter.allInOrder'));
    await captureState('quiz-first-of-topic');
    await app.pressButton(t('quiz.dontKnow'));
    await captureState('quiz-dont-know');
    await app.pressNext();
    await captureState('quiz-drawing');
    await app.pressChoice(false);
    await app.pressButton(t('quiz.otherTwo'));
    await captureState('quiz-other-choices');
    await app.pressButton(t(`contentLanguage.switchTo.${getOtherLanguage(language)}`));
    await app.pressButton(t('quiz.otherTwo'));
    await captureState('quiz-other-language');
  },

  async captureMixedLanguage(app, captureState) {
    const { t } = app;
    await app.launchApp();
    await app.pressButton(t('settings.title'));
    await app.pressRow(t('contentLanguage.title'));
    await captureState('settings-content-language');
    await app.pressControl(
      app.page.getByRole('radio', { name: t('contentLanguage.options.mixed') }),
    );
    await app.goBack();
    await app.openChapter(1);
    await app.pressButton(t('chapter.allInOrder'));
    await app.pressButton(t('quiz.dontKnow'));
    await captureState('quiz-mixed-language');
    await app.pressRow(t('lesson.titleCaption', { title: '' }));
    await captureState('lesson-before-switch');
    await app.pressButton(t('contentLanguage.switchTo.ja'));
    await captureState('lesson-after-switch');
  },
};
