import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing } from '../theme/tokens';

type LabeledProgressBarProps = ComponentProps<typeof ProgressBar> & { label: string };

export function LabeledProgressBar({ label, ...barProps }: LabeledProgressBarProps): ReactElement {
  return (
    <View style={styles.row}>
      <ProgressBar {...barProps} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
