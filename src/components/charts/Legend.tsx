import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { radius, spacing, type ColorName } from '../theme/tokens';

type LegendEntry = { label: string; color: ColorName; opacity?: number };

export function Legend({ entries }: { entries: LegendEntry[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color, opacity }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[color], opacity }]} />
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: radius.chip },
});
