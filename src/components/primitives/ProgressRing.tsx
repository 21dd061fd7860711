import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/theme';
import { MOTION_DURATION_MS, type ColorName } from '../theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const CIRCLE = { cx: 50, cy: 50, r: 46, strokeWidth: 8 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

type ProgressRingProps = {
  ratio: number;
  size: number;
  /** The text equivalent of the ring and its children. */
  label: string;
  color: ColorName;
  children: ReactNode;
};

export function ProgressRing({
  ratio,
  size,
  label,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.startAtTop}>
        <Circle {...CIRCLE} fill={colors.surface} stroke={colors.surfaceMuted} />
        {ratio > 0 && <AnimatedArc ratio={ratio} color={color} />}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

/** Grows from length 0 unless motion is reduced. */
function AnimatedArc({ ratio, color }: Pick<ProgressRingProps, 'ratio' | 'color'>): ReactElement {
  const { colors, isReducedMotion } = useTheme();
  const animatedRatio = useSharedValue(isReducedMotion ? ratio : 0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedRatio.get()),
  }));

  useEffect(() => {
    animatedRatio.set(withTiming(ratio, { duration: isReducedMotion ? 0 : MOTION_DURATION_MS }));
  }, [animatedRatio, ratio, isReducedMotion]);

  return (
    <AnimatedCircle
      {...CIRCLE}
      fill="none"
      stroke={colors[color]}
      strokeLinecap="round"
      strokeDasharray={CIRCUMFERENCE}
      animatedProps={arcProps}
    />
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
  center: { alignItems: 'center', justifyContent: 'center' },
});
