import type { Walkthrough } from './walkthrough';
import type { ProductId } from '../../src/utils/entitlements';
import type { PreviewApp } from '../preview/PreviewApp';

/** Omit `price` when the prices have not loaded. */
async function pressBuy(app: PreviewApp, productId: ProductId, price?: string): Promise<void> {
  const product = app.t(`unlock.products.${productId}.title`);
  await app.pressButton(
    price ? app.t('unlock.buyFor', { product, price }) : app.t('unlock.buy', { product }),
  );
}

export const purchaseWalkthroughs: Record<string, Walkthrough> = {
  async captureUnlock(app, captureState) {
    const { t, page } = app;
    await app.launchApp();
    await app.openChapter(4);
    await app.getText('¥600').waitFor();
    await captureState('unlock');
    await app.pressControl(
      page.getByRole('radio', { name: t('unlock.products.unlock_all.title') }),
    );
    await pressBuy(app, 'unlock_all', '¥600');
    await app.getText(t('unlock.successTitle')).waitFor();
    await captureState('unlock-success');
    await app.goBack();
    await app.pressButton(t('settings.title'));
    await app.pressRow(t('purchases.removeAds'));
    await app.getText('¥900').waitFor();
    await captureState('unlock-owns-questions');
    await pressBuy(app, 'unlock_all_no_ads', '¥900');
    await app.pressButton(t('common.done'));
    await captureState('settings-owns-bundle');
    await app.pressRow(t('purchases.owned'));
    await captureState('unlock-owns-bundle');
  },

  async captureStoreFailures(app, captureState) {
    await app.launchApp({ storeDelayMs: 600_000 });
    await app.openChapter(2);
    await captureState('unlock-loading');
    await pressBuy(app, 'unlock_all_no_ads');
    await captureState('unlock-buying');
    await app.launchApp({ purchaseResult: 'offline', storeDelayMs: 0 });
    await app.openChapter(3);
    await captureState('unlock-offline');
    await pressBuy(app, 'unlock_all_no_ads');
    await captureState('unlock-offline-buy');
    await app.launchApp({ purchaseResult: 'error', storeDelayMs: 0 });
    await app.openChapter(5);
    await pressBuy(app, 'unlock_all_no_ads', '¥900');
    await captureState('unlock-error');
    await app.pressButton(app.t('purchases.restore'));
    await captureState('unlock-nothing-to-restore');
  },

  async captureUnsettledPurchases(app, captureState) {
    const { t } = app;
    await app.launchApp({ purchaseResult: 'pending', storeDelayMs: 0 });
    await app.openChapter(6);
    await pressBuy(app, 'unlock_all_no_ads', '¥900');
    await app.getText(t('unlock.pendingTitle')).waitFor();
    await captureState('unlock-pending');
    await app.launchApp({ databaseFault: 'purchase', storeDelayMs: 0 });
    await app.pressButton(t('settings.title'));
    await app.pressRow(t('purchases.restore'));
    await captureState('settings-pending');
    await app.pressRow(t('unlock.products.unlock_all_no_ads.title'));
    await pressBuy(app, 'unlock_all_no_ads', '¥900');
    await captureState('unlock-buy-again');
    await app.pressButton(t('unlock.buyAnyway'));
    await app.getText(t('unlock.unsavedTitle')).waitFor();
    await captureState('unlock-unsaved');
  },

  async captureLockedLists(app, captureState) {
    const { t } = app;
    // An owner's sample data, with the store offline so that the entitlement is never stored.
    await app.launchApp({
      ownedProductId: 'unlock_all',
      purchaseResult: 'offline',
      sampleAnswerCount: 600,
      sampleMemoCount: 12,
    });
    await app.pressRow(t('bookmarks.title'));
    await captureState('bookmarks-locked');
    await app.goBack();
    await app.pressRow(t('weakSpots.title'));
    await captureState('weak-spots-locked');
  },
};
