import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppStoreSimulator } from './AppStoreSimulator';
import { PlayStoreSimulator } from './PlayStoreSimulator';
import type { StoreSimulator } from './StoreSimulator';
import { createStoreBilling } from '../../../src/state/services/storeBilling/createStoreBilling';
import { launchApp, waitForIdle } from '../renderApp';
import { createTestDevice } from '../testDevice';

/** Installs the app with the production billing adapter, by default on a new store account. */
export async function renderAppWithStore(
  store: StoreSimulator = Platform.OS === 'ios'
    ? new AppStoreSimulator()
    : new PlayStoreSimulator(),
) {
  const device = await createTestDevice();

  function openApp() {
    return launchApp(device, { services: { billing: createStoreBilling(store.nativeModule) } });
  }

  function killApp() {
    device.database.killConnection();
    screen.unmount();
  }

  await openApp();
  return { device, store, openApp, killApp };
}

/** Runs `changeAccount` with the app open, and lets the app handle the store's events. */
export async function applyStoreChange(changeAccount: () => void) {
  await act(async () => changeAccount());
  await waitForIdle();
}
