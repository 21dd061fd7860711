import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Mock exam');
  await app.pressButton('Start exam');
});

test('a mock exam is played to its result', async ({ app, page }) => {
  await app.answerQuestions(5, false);
  await app.answerQuestions(14, true);
  await app.pressChoice(true);

  await app.pressButton('Submit');

  await expect(page.getByRole('img', { name: '15 of 20 correct' })).toBeVisible();
});

test('a reload keeps the answers of an unfinished exam', async ({ app, page }) => {
  await app.answerQuestions(3, false);

  await page.reload();

  await app.pressRow('Resume mock exam');
  await app.pressButton('All questions');
  await expect(app.getText('3 answered · 17 blank · 0 flagged')).toBeVisible();
});

test('Progress shows the score of a submitted exam', async ({ app, page }) => {
  await app.answerQuestions(2, true);
  await app.pressButton('All questions');
  await app.pressButton('Submit exam');
  await app.pressButton('Submit anyway');
  await app.pressButton('Home');

  await app.pressButton('Progress');

  await expect(page.getByRole('img', { name: '10%, not passed' })).toBeVisible();
});
