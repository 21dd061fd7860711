import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from './Card';
import { Text } from './Text';
import { createStylesHook, useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

export type Stat = { label: string; value: string; suffix?: string; icon?: ReactNode };

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  const { isCompact, isLargeText } = useTheme();
  const columnCount = isLargeText || (isCompact && stats.length > 3) ? 2 : stats.length;
  return (
    <RowCard>
      <View style={styles.grid}>
        {stats.map(({ label, value, suffix = '', icon }, statIndex) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${value}${suffix} ${label}`}
            style={[
              styles.cell,
              { minWidth: `${Math.floor(96 / columnCount)}%` },
              statIndex % columnCount > 0 && styles.divider,
            ]}
          >
            <View style={styles.valueLine}>
              {icon}
              <Text variant="title">
                {value}
                <Text variant="caption" color="textMuted">
                  {suffix}
                </Text>
              </Text>
            </View>
            <Text variant="caption" color="textMuted" isCentered>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </RowCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingVertical: spacing.md },
  cell: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
