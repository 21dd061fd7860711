import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { test } from './fixtures';

const MEMO_TEXT = '麹 🍶 "quoted" \'single\'\n二行目';

function readBackup(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

test('export, reset and import give the same data', async ({ app, page }) => {
  await app.launchApp({ sampleAnswerCount: 486 });
  await app.pressButton('Bookmarks');
  await app.pressRow('Ch. 1');
  await page.getByRole('textbox').fill(MEMO_TEXT);
  await app.goBack();
  await app.goBack();
  await app.pressButton('Settings');
  const originalPath = await app.saveBackup();

  await app.pressButton('Reset progress');
  await app.pressButton('Reset');
  await app.getText('Progress reset').waitFor();
  await app.pickBackup(originalPath);
  await app.pressButton('Replace');
  await app.getText('Backup loaded').waitFor();

  const restoredBackup = readBackup(await app.saveBackup());
  expect(restoredBackup).toEqual({ ...readBackup(originalPath), createdAt: expect.any(String) });
  expect(restoredBackup).toMatchObject({
    memos: [{ text: MEMO_TEXT }],
    answerLog: { length: 486 },
  });
});
