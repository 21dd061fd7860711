import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; color?: ColorName; size?: number };

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
