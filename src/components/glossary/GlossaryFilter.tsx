import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipButton } from '../primitives/Chip';
import { spacing } from '../theme/tokens';

type GlossaryFilterProps<Value> = {
  label: string;
  /** The label of the first option, whose value is null. */
  allLabel: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
};

/** A radio group on one line that scrolls horizontally. */
export function GlossaryFilter<Value>({
  label,
  allLabel,
  options,
  selectedValue,
  onSelect,
}: GlossaryFilterProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      >
        {[{ value: null, label: allLabel }, ...options].map((option) => (
          <ChipButton
            key={option.label}
            label={option.label}
            isSelected={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.xs, paddingHorizontal: spacing.xl } });
