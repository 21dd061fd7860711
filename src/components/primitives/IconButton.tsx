import type { ReactElement } from 'react';

import { GuardedPressable } from './GuardedPressable';
import { Icon, type IconName } from './Icon';
import { createStylesHook } from '../theme/theme';
import { MIN_TARGET_SIZE, radius, type ColorName } from '../theme/tokens';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 25,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <GuardedPressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} color={color} size={size} />
    </GuardedPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
