import { createContext, useContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { PressGuard } from '../../utils/pressGuard';

/** A handler that waits for a write returns its promise, which extends the guard to the change. */
export type PressHandler = () => unknown;

export const PressGuardContext = createContext<PressGuard | null>(null);

export function usePressGuard(): PressGuard {
  const pressGuard = useContext(PressGuardContext);
  if (!pressGuard)
    throw new Error('usePressGuard must be called under a PressGuardContext provider');
  return pressGuard;
}

export function useGuardedPress(
  onPress: PressHandler | undefined,
): ((event?: GestureResponderEvent) => void) | undefined {
  const { runPress } = usePressGuard();
  if (!onPress) return undefined;
  return (event) => {
    // A press from a keyboard or a screen reader has no coordinates.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    runPress(onPress, x === undefined || y === undefined ? undefined : { x, y });
  };
}
