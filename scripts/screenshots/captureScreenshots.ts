import { test, type Page } from '@playwright/test';

import { WALKTHROUGH_START_TIME } from './walkthrough';
import { walkthroughs } from './walkthroughs';
import { PreviewApp } from '../preview/PreviewApp';

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUTS = [
  { name: '320', viewport: { width: 320, height: 568 }, textSize: 'default' },
  { name: '390', viewport: { width: 390, height: 844 }, textSize: 'default' },
  { name: 'large', viewport: { width: 320, height: 568 }, textSize: 'largest' },
] as const;
/** Longer than any fade or scroll animation. */
const ANIMATION_WAIT_MS = 600;

for (const language of ['en', 'ja'] as const) {
  for (const { name: layoutName, viewport, textSize } of LAYOUTS) {
    const variantName = `${language}-${layoutName}`;
    test.describe(variantName, () => {
      test.use({ locale: language, viewport, deviceScaleFactor: 2 });
      for (const [name, runWalkthrough] of Object.entries(walkthroughs)) {
        test(name, async ({ page }) => {
          await page.clock.install({ time: WALKTHROUGH_START_TIME });
          await runWalkthrough(new PreviewApp(page, language, { textSize }), (stateName) =>
            captureState(page, variantName, stateName),
          );
        });
      }
    });
  }
}

/** A screen with much more content below also gets a `-end` picture, scrolled to the bottom. */
async function captureState(page: Page, variantName: string, stateName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await captureBothThemes(page, variantName, stateName);

  const scrollView = (await page.evaluateHandle(findScrollView)).asElement();
  if (!scrollView) return;
  const scrollTop = await scrollView.evaluate((element) => element.scrollTop);
  await scrollView.evaluate((element) => (element.scrollTop = element.scrollHeight));
  await captureBothThemes(page, variantName, `${stateName}-end`);
  await scrollView.evaluate((element, offset) => (element.scrollTop = offset), scrollTop);
}

async function captureBothThemes(
  page: Page,
  variantName: string,
  stateName: string,
): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(100);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variantName}-${colorScheme}/${stateName}.png`,
    });
  }
}

/** Runs in the page. */
function findScrollView(): Element | undefined {
  const root = document.querySelector('[role=dialog]') ?? document;
  return [...root.querySelectorAll('div')].find(
    (element) =>
      element.scrollHeight - element.clientHeight - element.scrollTop > 80 &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden=true]'),
  );
}
