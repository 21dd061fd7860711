import { expect } from '@playwright/test';

import { test } from './fixtures';
import {
  launchQuiz,
  listLongestMisses,
  pressMissedChoice,
} from '../../scripts/preview/longestQuestions';
import { PreviewApp } from '../../scripts/preview/PreviewApp';
import { stripMarkup } from '../../src/utils/content/markup';

/** Longer than the layout transition and the scroll animation. */
const ANIMATION_WAIT_MS = 800;
/** Allows for subpixel rounding. */
const FULLY_VISIBLE = { ratio: 0.98 };

for (const language of ['en', 'ja'] as const) {
  test.describe(`the longest questions (${language})`, () => {
    test.use({ locale: language });

    test('keep the stem and both choices in view after a miss at 375×667', async ({
      page,
    }, testInfo) => {
      await page.setViewportSize({ width: 375, height: 667 });
      const app = new PreviewApp(page, language);
      for (const miss of listLongestMisses(app)) {
        await launchQuiz(app, miss.question);

        await pressMissedChoice(app, miss);
        await page.waitForTimeout(ANIMATION_WAIT_MS);

        await page.screenshot({ path: testInfo.outputPath(`${miss.question.id}.png`) });
        await expect(app.getText(stripMarkup(miss.question[language].stem))).toBeInViewport(
          FULLY_VISIBLE,
        );
        await expect(app.getChoiceList()).toBeInViewport(FULLY_VISIBLE);
        await expect(
          app.getText(stripMarkup(miss.question[language].explanation)),
        ).toBeInViewport();
      }
    });

    test('have every part reachable at 320×568 and 200% text', async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      const app = new PreviewApp(page, language, { textSize: 'largest' });
      const miss = listLongestMisses(app).at(-1)!;
      const { stem, choices, choiceNotes, explanation } = miss.question[language];
      await launchQuiz(app, miss.question);
      await expect(app.getButton(app.t('quiz.dontKnow'))).toBeInViewport(FULLY_VISIBLE);

      await pressMissedChoice(app, miss);
      await app.pressButton(app.t('quiz.otherTwo'));

      for (const text of [stem, ...choices, ...choiceNotes].filter((text) => text !== null)) {
        const element = app.getText(stripMarkup(text));
        await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
        await expect(element).toBeInViewport(FULLY_VISIBLE);
      }
      for (const element of [app.getText(stripMarkup(explanation)), page.getByRole('textbox')]) {
        await element.scrollIntoViewIfNeeded();
        await expect(element).toBeInViewport();
      }
      await expect(app.getButton(app.t('common.next'))).toBeInViewport(FULLY_VISIBLE);
    });
  });
}
