import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStylesHook, useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

type OptionCardProps = {
  title: string;
  description: string;
  isSelected: boolean;
  trailing?: ReactNode;
  onPress: () => void;
};

/** One option of a radio group. */
export function OptionCard({
  title,
  description,
  isSelected,
  trailing,
  onPress,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <SelectionMark isSelected={isSelected} />
      <View style={styles.body}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
        {isLargeText && trailing}
      </View>
      {!isLargeText && trailing}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.lg - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryMuted,
  },
  body: { flex: 1, alignItems: 'flex-start' },
}));
