import { expect } from '@playwright/test';

import { test } from './fixtures';

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a double tap on the exam's Next moves one question (motion: ${reducedMotion})`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await app.launchApp();
    await app.pressButton(app.t('exam.title'));
    await app.pressButton(app.t('exam.start'));
    const { x, y } = await app.getCenterPoint(app.getButton('Next'));
    // A paused clock makes the interval between the taps independent of the machine's load.
    await page.clock.pauseAt(Date.now() + 10_000);

    await page.mouse.click(x, y);
    await app.getText('2/20').waitFor();
    await page.clock.runFor(250);
    await page.mouse.click(x + 6, y - 4);

    await page.clock.resume();
    await app.pressButton(app.t('exam.flag'));
    await app.getButton(app.t('exam.unflag')).or(app.getText('3/20')).first().waitFor();
    await expect(app.getText('2/20')).toBeVisible();
  });
}
