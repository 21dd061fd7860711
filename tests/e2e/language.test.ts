import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a change of language reaches the screen under Settings', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Settings');
  await app.pressRow('App language');

  await app.pressControl(page.getByRole('radio', { name: '日本語' }));
  await app.pressButton('戻る');

  await expect(app.getRow('発酵の基礎')).toBeVisible();
});
