import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import type { PreviewApp } from '../../scripts/preview/PreviewApp';
import { restrictBankToPapers } from '../../src/utils/content/bank';
import { stripMarkup } from '../../src/utils/content/markup';
import { buildSearchIndex, searchEntries } from '../support/searchIndex';

function getResultRows(page: Page) {
  return page.getByRole('button', { name: /^Ch\. \d/ });
}

function listExpectedStems({ bank }: PreviewApp, word: string) {
  return searchEntries(buildSearchIndex(restrictBankToPapers(bank, []), 'en'), word).flatMap(
    (entry) => (entry.type === 'question' ? stripMarkup(entry.question.en.stem) : []),
  );
}

test.beforeEach(async ({ app, page }) => {
  await app.launchApp({ ownedProductId: 'unlock_all' });
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('cheese');
  await getResultRows(page).nth(2).waitFor();
});

test('a new query replaces the rows', async ({ app, page }) => {
  await page.getByRole('searchbox').fill('vinegar');

  await expect(getResultRows(page)).toContainText(listExpectedStems(app, 'vinegar').slice(0, 3));
});

test('no frame lists a question twice while typing', async ({ page }) => {
  await page.getByRole('searchbox').clear();
  const frames = await page.evaluateHandle(() => {
    const rowTextsByFrame: string[][] = [];
    new MutationObserver(() => {
      const buttonTexts = [...document.querySelectorAll('button')].map((row) => row.textContent);
      rowTextsByFrame.push(buttonTexts.filter((text) => text.startsWith('Ch. ')));
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return rowTextsByFrame;
  });

  await page.getByRole('searchbox').pressSequentially('koji', { delay: 300 });

  const stemsByFrame = (await frames.jsonValue()).map((rows) =>
    rows.map((row) => row.split('?')[0]),
  );
  expect(stemsByFrame.flat()).not.toEqual([]);
  expect(stemsByFrame.filter((stems) => new Set(stems).size < stems.length)).toEqual([]);
});

test('a new query scrolls the list to the top', async ({ page }) => {
  const summary = page.getByText(/^\d+ terms · /);
  await getResultRows(page)
    .nth(2)
    .evaluate((row) => row.scrollIntoView());
  await expect(summary).not.toBeInViewport();

  await page.getByRole('searchbox').fill('vinegar');

  await expect(summary).toBeInViewport();
});
