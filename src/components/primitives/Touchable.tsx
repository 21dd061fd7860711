import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { GuardedPressable, type GuardedPressableProps } from './GuardedPressable';
import { useTheme } from '../theme/theme';

type TouchableProps = Omit<GuardedPressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A control that translates down and dims while it is pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const { isReducedMotion } = useTheme();
  return (
    <GuardedPressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isReducedMotion && styles.lowered,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  lowered: { transform: [{ translateY: 2 }] },
});
