import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { useTheme } from '../theme/theme';
import { MOTION_DURATION_MS } from '../theme/tokens';

const TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

/** A view that eases to each new position in its parent. Its children change at once. */
export function LayoutTransition(viewProps: ViewProps): ReactElement {
  const { isReducedMotion } = useTheme();
  return <Animated.View layout={isReducedMotion ? undefined : TRANSITION} {...viewProps} />;
}
