import { screen } from '@testing-library/react-native';

import type { PurchaseOutcome } from '../../dev/FakeBilling';
import { getButton, pressButton, pressButtonTwice, pressRadio } from '../support/interactions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import {
  completePurchase,
  getOpenChapterCount,
  getStoredProductIds,
  openUnlock,
} from '../support/serviceInteractions';

const BUY_LABEL = 'Buy “All questions, no ads” for ¥900';
const STORE_DELAY_MS = 10_000;

async function buyBundle(outcome: PurchaseOutcome, delayMs = 0) {
  const device = await renderApp();
  await openUnlock();
  device.billing.scriptedOutcomes.push(outcome);
  device.billing.delayMs = delayMs;
  await pressButton(BUY_LABEL);
  return device;
}

describe('a purchase in progress', () => {
  it('shows Buy as busy and disables "Restore purchases"', async () => {
    await buyBundle('success', STORE_DELAY_MS);

    expect(getButton('Waiting for the store…')).toBeBusy();
    expect(getButton('Restore purchases')).toBeDisabled();
  });

  it('starts once for a double tap on Buy', async () => {
    const { billing } = await renderApp();
    const buyProductSpy = jest.spyOn(billing, 'buyProduct');
    await openUnlock();

    await pressButtonTwice(BUY_LABEL);

    expect(buyProductSpy).toHaveBeenCalledTimes(1);
  });

  it('still unlocks after Unlock has been closed', async () => {
    await buyBundle('success', STORE_DELAY_MS);
    await pressButton('Close');

    await advanceTime(STORE_DELAY_MS);

    expect(getOpenChapterCount()).toBe(6);
  });
});

describe('a successful purchase', () => {
  it.each([
    ['Unlock all questions', 'All six chapters and the exam papers are open.'],
    ['All questions, no ads', 'All six chapters and the exam papers are open, with no ads.'],
  ])('confirms what "%s" includes', async (productName, expectedMessage) => {
    await renderApp();
    await openUnlock();
    await pressRadio(productName);

    await pressButton(/^Buy/);

    expect(screen.getByRole('heading', { name: 'Thank you!' })).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('leads to the chapter that was tapped', async () => {
    await buyBundle('success');

    await pressButton('Open chapter 4');

    expect(screen.getByRole('heading', { name: 'Around the world' })).toBeOnTheScreen();
  });
});

describe('an unsuccessful purchase', () => {
  it.each(['cancelled', 'pending', 'offline', 'error'] as const)(
    'stores and finishes nothing when the outcome is %s',
    async (outcome) => {
      const device = await buyBundle(outcome);

      expect(getStoredProductIds(device)).toEqual([]);
      expect(device.billing.finishedPurchases).toEqual([]);
    },
  );

  it('returns to the offer without a message when cancelled', async () => {
    await buyBundle('cancelled');

    expect(getButton(BUY_LABEL)).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.queryByText('Purchase pending')).toBeNull();
  });

  it('shows a toast when the store refuses', async () => {
    await buyBundle('error');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "The store couldn't complete the purchase. Try again.",
    );
  });

  it('can be retried after an error', async () => {
    const device = await buyBundle('error');

    await pressButton(BUY_LABEL);

    expect(getStoredProductIds(device)).toEqual(['unlock_all_no_ads']);
  });

  it('no longer shows the error once the retry has succeeded', async () => {
    await buyBundle('error');

    await pressButton(BUY_LABEL);

    expect(screen.queryByText(/couldn't complete the purchase/)).toBeNull();
  });
});

describe('a pending purchase', () => {
  it('shows "Purchase pending"', async () => {
    await buyBundle('pending');

    expect(screen.getByText('Purchase pending')).toBeOnTheScreen();
  });

  it('turns into the confirmation when it completes with Unlock open', async () => {
    const device = await buyBundle('pending');

    await completePurchase(device, 'unlock_all_no_ads');

    expect(screen.getByRole('heading', { name: 'Thank you!' })).toBeOnTheScreen();
    expect(screen.queryByText('Purchase pending')).toBeNull();
  });

  it('unlocks and says so when it completes with Home open', async () => {
    const device = await buyBundle('pending');
    await pressButton('Close');

    await completePurchase(device, 'unlock_all_no_ads');

    expect(getOpenChapterCount()).toBe(6);
    expect(screen.getByRole('alert')).toHaveTextContent('Your purchase is complete. Thank you!');
  });

  it('unlocks when it completes after a restart', async () => {
    const device = await buyBundle('pending');
    await restartApp(device);

    await completePurchase(device, 'unlock_all_no_ads');

    expect(getOpenChapterCount()).toBe(6);
  });
});
