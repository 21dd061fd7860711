import { CONNECTION_TIMEOUT_MS } from './playConnection';
import { EXPECTED_STORE_ERROR, EXPECTED_UNREACHABLE_ERROR } from './testSupport/expectedErrors';
import {
  BILLING_UNAVAILABLE,
  createPlayStoreFixture,
  NETWORK_ERROR,
  OK,
} from './testSupport/playStoreFixture';
import { allowConsoleOutput } from '../../../../tests/support/consoleGuard';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));

describe('the Play connection', () => {
  it('shares one attempt between concurrent calls', async () => {
    const startConnection = jest.fn().mockResolvedValue(OK);
    const { billing } = createPlayStoreFixture({ startConnection });
    await Promise.all([billing.getProducts(), billing.getOwnedPurchases()]);
    expect(startConnection).toHaveBeenCalledTimes(1);
  });

  it('does not start again after a success', async () => {
    const startConnection = jest.fn().mockResolvedValue(OK);
    const { billing } = createPlayStoreFixture({ startConnection });
    await billing.getProducts();
    await billing.getProducts();
    expect(startConnection).toHaveBeenCalledTimes(1);
  });

  it('starts again after a failed attempt', async () => {
    const startConnection = jest.fn().mockResolvedValue(NETWORK_ERROR);
    const { billing } = createPlayStoreFixture({ startConnection });
    await billing.getProducts();
    await billing.getProducts();
    expect(startConnection).toHaveBeenCalledTimes(2);
  });

  it('recovers after a rejected attempt', async () => {
    allowConsoleOutput(/ReactContextLost/);
    const startConnection = jest
      .fn()
      .mockRejectedValueOnce(new Error('ReactContextLost'))
      .mockResolvedValue(OK);
    const { billing } = createPlayStoreFixture({ startConnection });
    await billing.getProducts();
    expect(await billing.getProducts()).toMatchObject({ status: 'success' });
  });

  it('reports BILLING_UNAVAILABLE as a store error', async () => {
    const { billing } = createPlayStoreFixture({
      startConnection: async () => BILLING_UNAVAILABLE,
    });
    expect(await billing.getOwnedPurchases()).toEqual(EXPECTED_STORE_ERROR);
  });

  it('reports unreachable when the attempt times out', async () => {
    jest.useFakeTimers();
    const { billing } = createPlayStoreFixture({ startConnection: () => new Promise(() => {}) });
    const result = billing.getProducts();
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);
    expect(await result).toEqual(EXPECTED_UNREACHABLE_ERROR);
  });
});
