import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Pressable, type PressableProps } from 'react-native';

import { useGuardedPress, type PressHandler } from './pressGuardContext';

export type GuardedPressableProps = Omit<PressableProps, 'onPress'> & { onPress?: PressHandler };

/** The base of every control: a Pressable that ignores the second tap of a double tap. */
export function GuardedPressable({
  onPress,
  ...pressableProps
}: GuardedPressableProps): ReactElement {
  return <Pressable {...pressableProps} onPress={useGuardedPress(onPress)} />;
}
