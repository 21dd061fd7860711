import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { convertToPercent } from '../../utils/math';
import { useTheme } from '../theme/theme';
import { MOTION_DURATION_MS, radius, type ColorName } from '../theme/tokens';

type ProgressBarProps = {
  ratio: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
};

/** Grows to fill a row. Hidden from screen readers: the text beside it gives the value. */
export function ProgressBar({
  ratio,
  color = 'primary',
  trackColor = 'surfaceMuted',
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors, isReducedMotion } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <Animated.View
        style={{
          // A transform animates without a layout pass per frame.
          transform: [{ translateX: `${convertToPercent(ratio) - 100}%` }],
          height,
          borderRadius: radius.chip,
          backgroundColor: ratio > 0 ? colors[color] : colors.transparent,
          transitionProperty: 'transform',
          transitionDuration: isReducedMotion ? 0 : MOTION_DURATION_MS,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, overflow: 'hidden', borderRadius: radius.chip },
});
