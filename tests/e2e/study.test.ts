import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a set is played to its result', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Start new');

  await app.answerQuestions(2, false);
  await app.answerQuestions(10, true);

  await expect(app.getText('8/10')).toBeVisible();
});

test('the questions of one day are due after a reload on the next', async ({ app, page }) => {
  await page.clock.install({ time: '2027-10-10T21:00:00+09:00' });
  await app.launchApp();
  await app.pressButton('Start new');
  await app.answerQuestions(3, true);

  await page.clock.setSystemTime('2027-10-11T07:00:00+09:00');
  await page.reload();

  await expect(app.getText('3 reviews due')).toBeVisible();
});

test('a reload keeps the unfinished set', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Start new');
  await app.answerQuestions(1, false);

  await page.reload();

  await expect(app.getRow('Resume')).toContainText('2/11');
});

test('a reload keeps a bookmark', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Start new');
  const question = await app.getDisplayedQuestion();
  await app.pressButton('Add bookmark');
  await app.getButton('Remove bookmark').waitFor();

  await page.reload();

  await app.pressButton('Bookmarks');
  await expect(app.getRow(question.en.stem)).toBeVisible();
});

test('a reload keeps a memo', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Start new');
  const question = await app.getDisplayedQuestion();
  await app.pressChoice(false);
  await page.getByRole('textbox').fill('麹 "koji" 🍶');
  await app.getText('Saved').waitFor();

  await page.reload();

  await app.openChapter(question.chapter);
  await app.pressRow(question.topic.title.en);
  await app.pressRow(question.en.stem);
  await expect(page.getByRole('textbox')).toHaveValue('麹 "koji" 🍶');
});

test('a swipe to the left removes a bookmark', async ({ app, page }) => {
  await app.launchApp({ sampleAnswerCount: 100 });
  await app.pressButton('Bookmarks');
  const row = (await app.getRow('Ch. 1').boundingBox())!;

  await page.mouse.move(row.x + 250, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + 50, row.y + 30, { steps: 10 });
  await page.mouse.up();

  await expect(app.getText(/^No bookmarks yet/)).toBeVisible();
});

test('confetti plays on a perfect result and then unmounts', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Start new');

  await app.answerQuestions(10, true);

  await expect(page.getByTestId('confetti')).toBeAttached();
  await expect(page.getByTestId('confetti')).not.toBeAttached();
});

test('with reduced motion, a perfect result has its headline and no confetti', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launchApp();
  await app.pressButton('Start new');

  await app.answerQuestions(10, true);

  await expect(app.getText('A perfect batch')).toBeVisible();
  expect(await page.getByTestId('confetti').count()).toBe(0);
});

test.describe('on a small screen', () => {
  test.use({ viewport: { width: 320, height: 480 } });

  test('the verdict scrolls into view', async ({ app }) => {
    await app.launchApp();
    await app.pressButton('Start new');

    await app.pressChoice(false);

    await expect(app.getText('Not quite')).toBeInViewport();
  });
});
