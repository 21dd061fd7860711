import type { StackNavigationOptions } from '@react-navigation/stack';

import { MOTION_DURATION_MS } from '../../components/theme/tokens';

const TRANSITION = { animation: 'timing', config: { duration: MOTION_DURATION_MS } } as const;

/** For a screen that renders a Sheet: it fades in over the previous screen, as a Dialog does. */
export const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  gestureEnabled: false,
  transitionSpec: { open: TRANSITION, close: TRANSITION },
  cardStyleInterpolator: ({ current }) => ({ cardStyle: { opacity: current.progress } }),
};
