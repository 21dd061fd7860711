import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { GuardedPressable } from './GuardedPressable';
import { Icon } from './Icon';
import { createStylesHook, useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

export type ListRowProps = AccessibilityProps & {
  children: ReactNode;
  /** Decorative: hidden at large text sizes. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
};

export function ListRow({
  children,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.body}>{children}</View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="textMuted" size={18} />}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <GuardedPressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      {content}
    </GuardedPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  body: { flex: 1, gap: 2 },
}));
