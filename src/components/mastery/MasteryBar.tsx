import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { COLOR_BY_MASTERY_STATUS } from './masteryColors';
import { calculateRatio } from '../../utils/math';
import type { MasteryCounts } from '../../utils/study/mastery';
import { useTheme } from '../theme/theme';
import { MOTION_DURATION_MS, radius } from '../theme/tokens';

type MasteryBarProps = { counts: MasteryCounts; height?: number };

/** Fills its parent's width. Hidden from screen readers: the text beside it gives the counts. */
export function MasteryBar({
  counts: { knownCount, weakCount, totalCount },
  height = 8,
}: MasteryBarProps): ReactElement {
  const { colors, isReducedMotion } = useTheme();
  // Each layer starts at the left edge, and the known layer covers the start of the weak one.
  const layers = [
    { status: 'weak', endCount: knownCount + weakCount, count: weakCount },
    { status: 'known', endCount: knownCount, count: knownCount },
  ] as const;
  return (
    <View
      aria-hidden
      style={[styles.track, { height, backgroundColor: colors[COLOR_BY_MASTERY_STATUS.unseen] }]}
    >
      {layers.map(({ status, endCount, count }) => (
        <Animated.View
          key={status}
          style={[
            StyleSheet.absoluteFill,
            {
              transform: [{ translateX: `${100 * calculateRatio(endCount, totalCount) - 100}%` }],
              backgroundColor: colors[count > 0 ? COLOR_BY_MASTERY_STATUS[status] : 'transparent'],
              transitionProperty: 'transform',
              transitionDuration: isReducedMotion ? 0 : MOTION_DURATION_MS,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', overflow: 'hidden', borderRadius: radius.chip },
});
