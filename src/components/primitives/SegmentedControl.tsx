import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStylesHook } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

type SegmentedControlProps<Option> = {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
};

export function SegmentedControl<Option extends number>({
  label,
  options,
  selectedOption,
  onSelect,
}: SegmentedControlProps<Option>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === selectedOption}
          onPress={() => onSelect(option)}
          style={[styles.segment, option === selectedOption && styles.selected]}
        >
          <Text variant="label" color={option === selectedOption ? 'onPrimary' : 'text'}>
            {option}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 46,
    borderRadius: radius.control - spacing.xs,
  },
  selected: { backgroundColor: colors.primary },
}));
