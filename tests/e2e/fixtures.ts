import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from '../../scripts/preview/PreviewApp';

/** Provides the app, and fails the test on any uncaught error in the page. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  async app({ page }, runTest) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new PreviewApp(page));
    expect(pageErrors).toEqual([]);
  },
});
