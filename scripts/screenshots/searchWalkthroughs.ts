import type { Walkthrough } from './walkthrough';

export const searchWalkthroughs: Record<string, Walkthrough> = {
  async captureSearch(app, captureState) {
    const { t, page, language } = app;
    const searchBox = page.getByRole('searchbox');
    await app.launchApp({ ownedProductId: 'unlock_all', sampleMemoCount: 1 });
    await app.pressButton(t('search.title'));
    await captureState('search-empty-query');
    await searchBox.fill(language === 'ja' ? 'みそ' : 'shouyu');
    const showAllButtons = page.getByRole('button', { name: t('search.showAll', { results: '' }) });
    await showAllButtons.first().waitFor();
    await captureState('search');
    await showAllButtons.last().scrollIntoViewIfNeeded();
    await captureState('search-questions');
    await app.pressControl(showAllButtons.nth(1));
    await captureState('search-whole-group');
    const wrongChoice = app.bank.questionsById.get('c1-002')?.[language].choices[1];
    await searchBox.fill(`${wrongChoice} fervere`);
    await captureState('search-wrong-choice');
    await searchBox.fill('xyzzy');
    await captureState('search-no-results');
  },

  async captureLockedSearch(app, captureState) {
    const { t, page } = app;
    // An owner's memos, with the store offline so that the chapters stay locked.
    await app.launchApp({
      ownedProductId: 'unlock_all',
      purchaseResult: 'offline',
      sampleMemoCount: 53,
    });
    await app.pressButton(t('search.title'));
    await page.getByRole('searchbox').fill('インジェラ');
    await page.getByText(t('search.onlyLocked')).waitFor();
    await captureState('search-locked-matches');
    await app.pressControl(page.getByRole('radio', { name: t('search.filters.withMemo') }));
    await captureState('search-locked-memos');
    await app.pressButton(t('search.clear'));
    await captureState('search-memos');
    await app.pressControl(page.getByRole('radio', { name: t('search.filters.missed') }));
    await captureState('search-empty-filter');
  },
};
