import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BlockProps } from './blockProps';
import { useFigureMetrics } from './useFigureMetrics';
import { estimateMaxWidth } from '../../../utils/content/figureLayout';
import { MarkedText } from '../../markedText/MarkedText';
import { Card } from '../../primitives/Card';
import { Text } from '../../primitives/Text';
import { createStylesHook, useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

const DOT_SIZE = 10;

export function TimelineBlock({ block, language }: BlockProps<'timeline'>): ReactElement {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const { fontSize } = useFigureMetrics();
  const labels = block.events.flatMap(({ label, date }) => [
    label[language],
    date?.[language] ?? '',
  ]);
  const labelWidth = fontSize * estimateMaxWidth(labels) + spacing.xs;

  return (
    <Card>
      <View role="list">
        {block.events.map(({ label, date, text }, eventIndex) => {
          const isLast = eventIndex === block.events.length - 1;
          const heading = (
            <View style={!isCompact && [styles.labelColumn, { width: labelWidth }]}>
              <Text variant={isCompact ? 'bodyStrong' : 'captionStrong'}>{label[language]}</Text>
              {date && (
                <Text variant="caption" color="textMuted">
                  {date[language]}
                </Text>
              )}
            </View>
          );
          return (
            <View key={eventIndex} role="listitem" style={styles.event}>
              {!isCompact && heading}
              {/* The offset centers the dot on the first line of text. */}
              <View style={[styles.marker, { top: 0.9 * fontSize - DOT_SIZE / 2 }]}>
                <View style={styles.dot} />
                {!isLast && <View style={styles.connector} />}
              </View>
              <View style={[styles.body, !isLast && styles.spacedBody]}>
                {isCompact && heading}
                <MarkedText markup={text[language]} />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  event: { flexDirection: 'row', gap: spacing.md },
  labelColumn: { alignItems: 'flex-end', paddingTop: 3 },
  marker: { alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.chip,
    backgroundColor: colors.accent,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { flex: 1 },
  spacedBody: { paddingBottom: spacing.lg },
}));
