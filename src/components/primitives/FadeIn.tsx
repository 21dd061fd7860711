import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '../theme/theme';
import { MOTION_DURATION_MS } from '../theme/tokens';

export function FadeIn({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(useTheme().isReducedMotion ? 1 : 0);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [opacity]);

  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
