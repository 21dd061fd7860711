import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import type { PreviewApp } from '../../scripts/preview/PreviewApp';
import { searchQuestions } from '../../src/utils/questionSearch';

function getResultRows(page: Page) {
  return page.getByRole('button', { name: /^Ch\. \d/ });
}

function listExpectedStems({ bank }: PreviewApp, word: string) {
  return searchQuestions(bank.questions, new Map(), [word]).map(({ question }) => question.stem);
}

/** Returns the page's text as the input event ends, which is before any deferred render. */
async function replaceQueryAndReadPage(page: Page, query: string) {
  const result = await page.evaluateHandle(() => ({
    pageText: new Promise((resolve) =>
      window.addEventListener('input', () => resolve(document.body.textContent)),
    ),
  }));
  await page.getByRole('searchbox').fill(query);
  return result.evaluate(({ pageText }) => pageText);
}

test.beforeEach(async ({ app, page }) => {
  await app.launchApp({ ownedProductId: 'unlock_all' });
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('cheese');
  await getResultRows(page).nth(7).waitFor();
});

test('the top three rows change in the same task as the query', async ({ app, page }) => {
  const pageText = await replaceQueryAndReadPage(page, 'vinegar');

  for (const stem of listExpectedStems(app, 'vinegar').slice(0, 3)) {
    expect(pageText).toContain(stem);
  }
});

test('the count changes in the same task as the query', async ({ app, page }) => {
  const pageText = await replaceQueryAndReadPage(page, 'vinegar');

  expect(pageText).toContain(`${listExpectedStems(app, 'vinegar').length} questions`);
});

test('a new query replaces the rows under the top three', async ({ app, page }) => {
  await page.getByRole('searchbox').fill('vinegar');

  await expect(getResultRows(page)).toContainText(listExpectedStems(app, 'vinegar').slice(0, 8));
});

test('a new query scrolls the list to the top', async ({ page }) => {
  await getResultRows(page)
    .nth(7)
    .evaluate((row) => row.scrollIntoView());
  await expect(getResultRows(page).first()).not.toBeInViewport();

  await page.getByRole('searchbox').fill('vinegar');

  await expect(page.getByText(/^\d+ questions$/).filter({ visible: true })).toBeInViewport();
});
