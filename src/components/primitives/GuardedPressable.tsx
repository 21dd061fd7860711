import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Pressable, type PressableProps } from 'react-native';

import { useGuardedPress, type PressHandler } from './pressGuardContext';
import { useTheme } from '../theme/theme';

export type GuardedPressableProps = Omit<PressableProps, 'onPress'> & { onPress?: PressHandler };

/** The base of every control: a Pressable that ignores the second tap of a double tap. */
export function GuardedPressable({
  onPress,
  ...pressableProps
}: GuardedPressableProps): ReactElement {
  const { textLanguage } = useTheme();
  return (
    <Pressable
      accessibilityLanguage={textLanguage}
      {...pressableProps}
      onPress={useGuardedPress(onPress)}
    />
  );
}
