import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from './Chip';

type ChipRadioGroupProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** A radio group whose chips wrap onto further lines. */
export function ChipRadioGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipRadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <ChipButton
          key={option.label}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
