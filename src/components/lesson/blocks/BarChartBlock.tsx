import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BlockProps } from './blockProps';
import { useFigureMetrics } from './useFigureMetrics';
import { estimateMaxWidth } from '../../../utils/content/figureLayout';
import { insertLineBreaks } from '../../../utils/content/lineBreaks';
import { MarkedText } from '../../markedText/MarkedText';
import { Card } from '../../primitives/Card';
import { SplitLine } from '../../primitives/SplitLine';
import { Text } from '../../primitives/Text';
import { createStylesHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

/** With less room than this beside its label and value, a bar goes under them. */
const MIN_TRACK_WIDTH = 110;

export function BarChartBlock({ block, language }: BlockProps<'barChart'>): ReactElement {
  const styles = useStyles();
  const { figureWidth, fontSize } = useFigureMetrics();
  const values = block.bars.map(({ value }) => value);
  const { format: formatValue } = new Intl.NumberFormat(language, {
    minimumFractionDigits: Math.max(...values.map(countFractionDigits)),
  });
  const labelWidth = fontSize * estimateMaxWidth(block.bars.map(({ label }) => label[language]));
  const valueWidth = fontSize * estimateMaxWidth(values.map(formatValue));
  const contentWidth = figureWidth - 2 * spacing.lg;
  const isInline = contentWidth - 2 * spacing.sm - labelWidth - valueWidth >= MIN_TRACK_WIDTH;

  return (
    <Card>
      <Text variant="caption" color="textMuted">
        {insertLineBreaks(block.caption[language], contentWidth / fontSize)}
      </Text>
      {block.bars.map(({ label, value, color }, barIndex) => {
        const labelText = <MarkedText markup={label[language]} variant="caption" />;
        const valueText = (
          <Text variant="captionStrong" style={[styles.value, { minWidth: valueWidth }]}>
            {formatValue(value)}
          </Text>
        );
        const track = (
          <View aria-hidden style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * value) / Math.max(...values)}%` },
                color !== undefined && [styles.outlinedBar, { backgroundColor: color }],
              ]}
            />
          </View>
        );
        return isInline ? (
          <View key={barIndex} style={styles.inlineRow}>
            <View style={{ width: labelWidth }}>{labelText}</View>
            {track}
            {valueText}
          </View>
        ) : (
          <View key={barIndex} style={styles.stackedRow}>
            <SplitLine>
              {labelText}
              {valueText}
            </SplitLine>
            {track}
          </View>
        );
      })}
    </Card>
  );
}

function countFractionDigits(value: number): number {
  return String(value).split('.')[1]?.length ?? 0;
}

const useStyles = createStylesHook((colors) => ({
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 1 },
  stackedRow: { gap: spacing.xs },
  track: { flexGrow: 1 },
  bar: { minWidth: 4, height: 16, borderRadius: 5, backgroundColor: colors.accent },
  // A food's own color can be as dark or as pale as the card.
  outlinedBar: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.switchTrack },
  value: { textAlign: 'right' },
}));
