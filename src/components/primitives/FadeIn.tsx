import type { ReactElement, ReactNode } from 'react';
import Animated, { css } from 'react-native-reanimated';

import { useTheme } from '../theme/theme';
import { MOTION_DURATION_MS } from '../theme/tokens';

const animation = {
  animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
  animationDuration: MOTION_DURATION_MS,
};

export function FadeIn({ children }: { children: ReactNode }): ReactElement {
  const { isReducedMotion } = useTheme();
  return <Animated.View style={isReducedMotion ? undefined : animation}>{children}</Animated.View>;
}
