import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from './Card';
import { Text } from './Text';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

type ComparisonTableProps = {
  columnTitles: [before: string, after: string];
  rows: { label: string; values: [before: number, after: number] }[];
};

export function ComparisonTable({ columnTitles, rows }: ComparisonTableProps): ReactElement {
  const [beforeTitle, afterTitle] = columnTitles;
  const labelStyle = useTheme().isLargeText ? styles.fullWidthLabel : styles.label;
  return (
    <RowCard>
      <View aria-hidden style={styles.row}>
        <View style={labelStyle} />
        <Text variant="caption" color="textMuted" style={styles.value}>
          {beforeTitle}
        </Text>
        <Text variant="captionStrong" style={styles.value}>
          {afterTitle}
        </Text>
      </View>
      {rows.map(({ label, values: [before, after] }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${beforeTitle} ${before}, ${afterTitle} ${after}`}
          style={styles.row}
        >
          <Text variant="bodyMedium" style={labelStyle}>
            {label}
          </Text>
          <Text color="textMuted" style={styles.value}>
            {before}
          </Text>
          <Text variant="bodyStrong" style={styles.value}>
            {after}
          </Text>
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { width: '40%' },
  fullWidthLabel: { width: '100%' },
  value: { flex: 1, minWidth: '25%', textAlign: 'right' },
});
