import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../primitives/Text';
import { useTheme } from '../../theme/theme';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';

/** Returns, in points, the width of a figure and the scaled size of its caption text. */
export function useFigureMetrics(): { figureWidth: number; fontSize: number } {
  const { width } = useWindowDimensions();
  const { typography, fontScale } = useTheme();
  return {
    figureWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * spacing.xl,
    fontSize: typography.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE),
  };
}
