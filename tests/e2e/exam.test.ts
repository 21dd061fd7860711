import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a mock exam is played through a reload to its result, and Progress shows it', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.pressButton('Mock exam');
  await app.pressButton('Start exam');
  await app.answerQuestions(5, false);

  await page.reload();
  await app.pressRow('Resume mock exam');
  await app.answerQuestions(14, true);
  await app.pressChoice(true);
  await app.pressButton('Submit');

  await expect(page.getByRole('img', { name: '15 of 20 correct' })).toBeVisible();
  await app.pressButton('Home');
  await app.pressButton('Progress');
  await expect(page.getByRole('img', { name: '75%, passed' })).toBeVisible();
});
