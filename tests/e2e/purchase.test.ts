import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.openChapter(4);
  await app.pressButton('Buy “All questions, no ads” for ¥900');
  await app.getText('Thank you!').waitFor();
});

test('a purchase opens the locked chapter that led to Unlock', async ({ app }) => {
  await app.pressButton('Open chapter 4');

  await expect(app.getRow('Southeast Asia')).toBeVisible();
});

test('a bought chapter is still open after a reload with the store offline', async ({ app }) => {
  await app.launchApp({ purchaseResult: 'offline', storeDelayMs: 0 });

  await app.openChapter(4);

  await expect(app.getRow('Southeast Asia')).toBeVisible();
});
