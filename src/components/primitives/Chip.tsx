import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/theme';
import { MIN_TARGET_SIZE, radius, spacing, type ColorName } from '../theme/tokens';

type ChipProps = { label: string; background?: ColorName; foreground?: ColorName; icon?: IconName };

export function Chip({
  label,
  background = 'surfaceMuted',
  foreground = 'text',
  icon,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={16} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

type ChipButtonProps = ChipProps & {
  'aria-label'?: string;
  onPress: () => void;
  isSelected?: boolean;
};

/** With `isSelected` it is one option of a radio group. */
export function ChipButton({
  'aria-label': accessibilityLabel,
  onPress,
  isSelected,
  ...chipProps
}: ChipButtonProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View>
        <Chip
          {...chipProps}
          {...(isSelected && { background: 'primary', foreground: 'onPrimary' })}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 2,
  },
});
