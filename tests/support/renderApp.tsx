import { act, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

import {
  createServices,
  createTestDevice,
  type DeviceOptions,
  type TestDevice,
} from './testDevice';
import { createFakeAdSlot } from '../../dev/FakeAdSlot';
import { App } from '../../src/App';
import { NativeDateTimePicker } from '../../src/components/platform/NativeDateTimePicker';
import type { PlatformComponents } from '../../src/components/platform/platformComponents';
import type { Services } from '../../src/state/services/services';

/** Longer than a screen transition, and shorter than AUTOSAVE_DEBOUNCE_MS. */
const TRANSITION_MS = 500;

type Overrides = { services?: Partial<Services>; components?: Partial<PlatformComponents> };

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

const initialWindow = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: initialWindow }));

/** Installs the app on a new device and opens it. */
export async function renderApp(options: DeviceOptions & Overrides = {}) {
  const device = await createTestDevice(options);
  await launchApp(device, options);
  return device;
}

export async function launchApp(device: TestDevice, overrides: Overrides = {}) {
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const services = { ...createServices(device), ...overrides.services };
  const components = {
    AdSlot: createFakeAdSlot('loaded'),
    DateTimePicker: NativeDateTimePicker,
    ...overrides.components,
  };
  render(<App services={services} components={components} />);
  await waitForIdle();
}

/** Kills the app, so that nothing it does while unmounting is stored, and opens it again. */
export async function restartApp(device: TestDevice, overrides: Overrides = {}) {
  device.database.killConnection();
  screen.unmount();
  await launchApp(device, overrides);
}

/** Emits `appStates` in one tick, and runs no timer. */
export async function emitAppState(...appStates: AppStateStatus[]) {
  await act(async () => {
    for (const appState of appStates) appStateListeners.forEach((listener) => listener(appState));
  });
}

export async function setAppState(appState: AppStateStatus) {
  await emitAppState(appState);
  await waitForIdle();
}

export async function setFontScale(fontScale: number) {
  await act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
}

/** Leaves the app in the background until the local date and time `localTime`. */
export async function resumeAppAt(localTime: string) {
  await setAppState('background');
  jest.setSystemTime(new Date(localTime));
  await setAppState('active');
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending writes, the renders that they cause and any screen transition finish. */
export async function waitForIdle() {
  await advanceTime(0);
  await advanceTime(TRANSITION_MS);
}
