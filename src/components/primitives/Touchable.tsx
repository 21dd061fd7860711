import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../theme/theme';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A control that translates down and dims while it is pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const { isReducedMotion } = useTheme();
  return (
    <Pressable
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
