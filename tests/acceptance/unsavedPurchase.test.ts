import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import { pressButton, queryButton } from '../support/interactions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import {
  getOpenChapterCount,
  getStoredProductIds,
  openUnlock,
  returnToForeground,
  revokePurchase,
} from '../support/serviceInteractions';

const RETRY_DELAY_MS = 15_000;

async function buyWithFailingWrite() {
  const device = await renderApp();
  device.database.shouldFail = (sql) => sql.includes('INTO Entitlement');
  await openUnlock();
  await pressButton(/^Buy/);
  return device;
}

beforeEach(() => allowConsoleOutput(/Injected fault/));

describe('a paid purchase whose write fails', () => {
  it('says that it is paid, and offers no Buy', async () => {
    await buyWithFailingWrite();

    expect(screen.getByRole('heading', { name: 'Your payment went through' })).toBeOnTheScreen();
    expect(queryButton(/^Buy/)).toBeNull();
  });

  it('still says so after a restart', async () => {
    const device = await buyWithFailingWrite();

    await restartApp(device);
    await openUnlock();

    expect(screen.getByRole('heading', { name: 'Your payment went through' })).toBeOnTheScreen();
  });

  it('is stored by "Try again", without the store', async () => {
    const { billing, database } = await buyWithFailingWrite();
    billing.isOffline = true;
    database.shouldFail = () => false;

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Thank you!' })).toBeOnTheScreen();
  });

  it('is retried without a tap until it is stored and finished', async () => {
    const { billing, database } = await buyWithFailingWrite();
    await pressButton('Close');
    await advanceTime(2 * RETRY_DELAY_MS);
    database.shouldFail = () => false;

    await advanceTime(RETRY_DELAY_MS);

    expect(getOpenChapterCount()).toBe(6);
    expect(billing.finishedPurchases).toHaveLength(1);
  });

  it('is not stored after its refund', async () => {
    const device = await buyWithFailingWrite();
    await revokePurchase(device, 'unlock_all_no_ads');
    device.database.shouldFail = () => false;

    await advanceTime(RETRY_DELAY_MS);

    expect(getStoredProductIds(device)).toEqual([]);
  });
});

describe('an ownership check whose write fails', () => {
  it('shows an owner no error', async () => {
    const { database } = await renderApp({ ownedProductId: 'unlock_all' });
    database.shouldFail = (sql) => sql === 'COMMIT';

    await returnToForeground();

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
