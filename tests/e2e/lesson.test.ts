import { expect } from '@playwright/test';

import { test } from './fixtures';

test('feedback opens the lesson with its section at the top', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Start new');
  await app.answerQuestions(1, true);
  const { sectionId } = await app.getDisplayedQuestion();
  const { section } = app.bank.sectionsById.get(sectionId)!;
  await app.pressChoice(true);

  await app.pressRow('Lesson · ');

  const heading = page.getByRole('heading', { name: section.title.en, exact: true }).last();
  const expectedOffset = 72;
  await expect.poll(async () => Math.round((await heading.boundingBox())!.y)).toBe(expectedOffset);
});

test('"Test myself" moves no text', async ({ app }) => {
  await app.launchApp();
  await app.openChapter(1);
  await app.pressRow('Lesson · ');
  const expectedBox = await app.getRow('Sources').boundingBox();

  await app.pressButton('Test myself');

  await expect(app.getButton('Show all')).toBeVisible();
  expect(await app.getRow('Sources').boundingBox()).toEqual(expectedBox);
});
