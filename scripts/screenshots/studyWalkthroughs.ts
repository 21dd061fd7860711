import type { Walkthrough } from './walkthrough';
import type { QuestionText } from '../../src/utils/content/bank';
import { stripMarkup } from '../../src/utils/content/markup';

export const studyWalkthroughs: Record<string, Walkthrough> = {
  async captureFirstSet(app, captureState) {
    const { t, page } = app;
    await app.launchApp({ adStatus: 'house' });
    await captureState('home-first-launch');
    await app.pressButton(t('chapter.startNew'));
    await app.answerQuestions(3, true);
    await captureState('quiz-question');
    await app.pressChoice(false);
    await app.pressButton(t('bookmarks.addLabel'));
    await captureState('quiz-wrong');
    await page.getByRole('textbox').fill('麹 kōji '.repeat(145));
    await captureState('quiz-memo-over-limit');
    await app.goBack();
    await captureState('home-resume');
    await app.pressRow(t('home.resume'));
    await app.pressNext();
    await app.pressChoice(true);
    await captureState('quiz-correct');
    await app.pressNext();
    await app.answerQuestions(1, false);
    await app.answerQuestions(6, true);
    await captureState('result-missed');
    await app.pressButton(t('resultStep.new', { count: 10 }));
    await app.answerQuestions(10, true);
    await captureState('result-perfect');
    await app.pressButton(t('common.home'));
    await app.pressButton(t('home.todaysReview'));
    await captureState('home-nothing-due');
  },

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

  async captureEmptyScreens(app, captureState) {
    const { t } = app;
    await app.launchApp();
    for (const [label, stateName] of [
      [t('bookmarks.title'), 'bookmarks-empty'],
      [t('weakSpots.title'), 'weak-spots-empty'],
      [t('progress.title'), 'progress-empty'],
      [t('exam.title'), 'exam-setup-free'],
    ] as const) {
      await app.pressButton(label);
      await captureState(stateName);
      await app.goBack();
    }
    await app.openChapter(1);
    await captureState('chapter-new');
    await app.goBack();
    await app.pressButton(t('random.title'));
    await app.pressControl(app.page.getByRole('checkbox'));
    await captureState('random-no-chapter');
  },

  async captureScreensInUse(app, captureState) {
    const { t } = app;
    await app.launchApp({ ownedProductId: 'unlock_all_no_ads', sampleAnswerCount: 486 });
    await app.pressButton(t('progress.title'));
    await app.pickDate(t('examDate.title'), '2027-11-14');
    await captureState('progress');
    await app.goBack();
    await captureState('home');
    for (const [label, stateName] of [
      [t('random.title'), 'random'],
      [t('weakSpots.title'), 'weak-spots'],
    ] as const) {
      await app.pressButton(label);
      await captureState(stateName);
      await app.goBack();
    }
    await app.openChapter(2);
    await captureState('chapter-finished');
    await app.goBack();
    await app.openChapter(3);
    await captureState('chapter');
    await app.pressRow(app.bank.chapters[2]?.topics[2]?.title[app.language] ?? '');
    await captureState('topic');
  },

  async captureBookmarks(app, captureState) {
    const { t, page } = app;
    await app.launchApp({ ownedProductId: 'unlock_all', sampleAnswerCount: 486 });
    await app.pressButton(t('bookmarks.title'));
    await captureState('bookmarks');
    const stems = [...app.bank.questionsById.values()].map((question) =>
      stripMarkup(question[app.language].stem),
    );
    const buttons = page.getByRole('button');
    const rowIndex = (await buttons.allTextContents()).findIndex((text) =>
      stems.some((stem) => text.includes(stem)),
    );
    const { y } = await app.getCenterPoint(buttons.nth(rowIndex));
    await page.mouse.move(250, y);
    await page.mouse.down();
    await page.mouse.move(100, y, { steps: 10 });
    await captureState('bookmarks-swiping');
    await page.mouse.up();
    await app.getButton(t('bookmarks.undo')).waitFor();
    await captureState('bookmarks-undo');
  },

  async captureLongestQuestion(app, captureState) {
    const { t, page } = app;
    const getLength = ({ stem, choices }: QuestionText): number =>
      stem.length + choices.join('').length;
    const longestQuestion = app.bank.questions.reduce((longest, question) =>
      getLength(question[app.language]) > getLength(longest[app.language]) ? question : longest,
    );
    const { terms } = longestQuestion;
    const { stem } = longestQuestion[app.language];
    await app.launchApp({ ownedProductId: 'unlock_all', sampleAnswerCount: 1200 });
    await app.pressButton(t('search.title'));
    await page.getByRole('searchbox').fill(stem);
    await app.pressRow(stem);
    await page.getByRole('textbox').fill(terms.map((term) => term.text).join(' → '));
    await page.getByRole('textbox').blur();
    await captureState('question');
    await app.pressButton(t('quiz.otherThree'));
    await captureState('question-other-choices');
    await app.goBack();
    await app.goBack();
    await app.pressButton(t('settings.title'));
    await app.pressButton(t('reset.row'));
    await captureState('settings-reset');
    await app.pressButton(t('reset.confirm'));
    await captureState('settings-reset-done');
    await app.goBack();
    await app.pressButton(t('search.title'));
    await page.getByRole('searchbox').fill(stem);
    await app.pressRow(stem);
    await app.pressButton(t('bookmarks.addLabel'));
    await app.getButton(t('bookmarks.removeLabel')).waitFor();
    await app.launchApp();
    await app.pressButton(t('bookmarks.title'));
    await app.pressButton(t('bookmarks.study'));
    await captureState('quiz-longest');
    await app.pressChoice(false);
    await captureState('quiz-longest-wrong');
  },
};
