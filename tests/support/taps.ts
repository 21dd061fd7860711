import { fireEvent } from '@testing-library/react-native';

import { advanceTime, waitForIdle } from './renderApp';
import type { TestDevice } from './testDevice';

type Control = Parameters<typeof fireEvent.press>[0];

const DEFAULT_POINT = { pageX: 200, pageY: 600 };
/** Where the second tap of a double tap at DEFAULT_POINT lands. */
const ADJACENT_POINT = { pageX: 208, pageY: 594 };
export const DISTANT_POINT = { pageX: 30, pageY: 80 };

/** Jest has no layout, so the test states where `control` is. */
export function tapControl(control: Control, nativeEvent = DEFAULT_POINT) {
  fireEvent.press(control, { nativeEvent });
}

/** `getSecondControl` returns the control that is under the finger `intervalMs` after the first tap. */
export async function tapTwice(
  firstControl: Control,
  intervalMs: number,
  getSecondControl: () => Control,
) {
  tapControl(firstControl);
  await advanceTime(0);
  await advanceTime(intervalMs);
  tapControl(getSecondControl(), ADJACENT_POINT);
  await waitForIdle();
}

/** Overrides for launchApp or restartApp that delay each transaction by `latencyMs`. */
export function createWriteLatency({ database }: TestDevice, latencyMs: number) {
  async function openDatabase() {
    const connection = database.openConnection();
    async function withTransactionAsync(task: () => Promise<void>) {
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      await connection.withTransactionAsync(task);
    }
    return { ...connection, withTransactionAsync };
  }
  return { services: { openDatabase } };
}
