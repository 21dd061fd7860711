import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/theme';
import { radius, spacing, type ColorName } from '../theme/tokens';

export const BUTTON_HEIGHT = 54;

type ButtonColors = { background: ColorName; foreground: ColorName };

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryMuted', foreground: 'primary' },
  plain: { background: 'transparent', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  heroPrimary: { background: 'accent', foreground: 'onAccent' },
  heroSecondary: { background: 'heroControl', foreground: 'onHero' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { background: 'surfaceMuted', foreground: 'textMuted' };

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === 'plain' && styles.plain,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && <Icon name={icon} color={foreground} size={20} />}
      <Text variant="label" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: BUTTON_HEIGHT,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  // Stays transparent when disabled.
  plain: { minHeight: 46, backgroundColor: 'transparent' },
  label: { flexShrink: 1 },
});
