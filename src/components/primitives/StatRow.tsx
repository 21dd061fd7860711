import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from './Card';
import { Text } from './Text';
import { createStylesHook, useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

type Stat = { label: string; value: string; suffix?: string; icon?: ReactNode };

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  const { isCompact, isLargeText } = useTheme();
  const columnCount = isLargeText || (isCompact && stats.length > 3) ? 2 : stats.length;
  return (
    <RowCard>
      <View style={[styles.grid, columnCount === 2 && styles.wrappedGrid]}>
        {stats.map(({ label, value, suffix = '', icon }, statIndex) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${value}${suffix} ${label}`}
            style={[
              styles.cell,
              columnCount === 2 ? styles.wrappedCell : { minWidth: `${80 / columnCount}%` },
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
  grid: { flexDirection: 'row', rowGap: spacing.md, paddingVertical: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  wrappedGrid: { flexWrap: 'wrap' },
  wrappedCell: { width: '50%' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
