import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton, pressRadio } from './interactions';
import { renderApp, setAppState, waitForIdle } from './renderApp';
import type { TestDevice } from './testDevice';
import type { ProductId } from '../../src/utils/entitlements';

export const OFFLINE_MESSAGE = "Can't reach the store — try again when online.";
export const DENIED_MESSAGE = 'Notifications are off for Kamosu';

const PRODUCT_NAMES = {
  unlock_all: /^Unlock all questions/,
  unlock_all_no_ads: /^All questions, no ads/,
};

export async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

/** Starts on Home, with chapter 4 locked. */
export async function openUnlock() {
  await pressButton('Around the world, locked');
}

/** Starts and ends on Home, with chapter 4 locked at the start. */
export async function buyProduct(productId: ProductId) {
  await openUnlock();
  await pressRadio(PRODUCT_NAMES[productId]);
  await pressButton(/^Buy/);
  await pressButton('Close');
}

export async function completePurchase(device: TestDevice, productId: ProductId) {
  await act(() => device.billing.completePurchase(productId));
  await waitForIdle();
}

export async function revokePurchase(device: TestDevice, productId: ProductId) {
  await act(() => device.billing.revokePurchase(productId));
  await waitForIdle();
}

/** Counts the unlocked chapter rows on Home. */
export function getOpenChapterCount() {
  return screen.getAllByLabelText(/ of 50 answered, /).length;
}

export function getStoredProductIds(device: TestDevice) {
  return device.database.getRows('Entitlement').map((row) => row.productId);
}

/** Finds FakeAdSlot on the focused screen. */
export function queryAd() {
  return screen.queryByText('Ad placeholder');
}

/** Testing Library's role queries and toBeChecked do not recognize Android's native switch. */
export function getReminderToggle() {
  return screen.getByLabelText('Daily reminder');
}

export function isReminderToggleOn(): boolean {
  const { props } = getReminderToggle();
  return Platform.OS === 'android' ? props.on : props.value;
}

export async function setReminderToggle(isEnabled: boolean) {
  fireEvent(getReminderToggle(), 'valueChange', isEnabled);
  await waitForIdle();
}

/** Starts on Home and ends on Settings. */
export async function enableReminder() {
  await pressButton('Settings');
  await setReminderToggle(true);
}

export function getNextNotification(device: TestDevice) {
  return device.reminders.schedule?.notificationBodies[0];
}

export async function renderAppAndDenyPrompt() {
  const device = await renderApp();
  device.reminders.promptReply = 'denied';
  await enableReminder();
  return device;
}
