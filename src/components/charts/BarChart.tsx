import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { ChartLabel } from './ChartLabel';
import { calculateRatio } from '../../utils/math';
import { useTheme } from '../theme/theme';
import { spacing, type ColorName } from '../theme/tokens';

const MIN_BAR_HEIGHT = 3;

export type Bar = {
  value: number;
  valueLabel: string;
  axisLabel: string;
  /** The bar's part of the chart's text equivalent. */
  accessibilityLabel: string;
  color: ColorName;
};

type BarChartProps = {
  bars: Bar[];
  maxValue: number;
  plotHeight: number;
  /** Drawn as a dashed line. Value labels then sit above the plot, where it cannot cross them. */
  thresholdValue?: number;
};

export function BarChart({
  bars,
  maxValue,
  plotHeight,
  thresholdValue,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const hasThreshold = thresholdValue !== undefined;
  const getHeight = (value: number): number => plotHeight * calculateRatio(value, maxValue);
  const trackStyle = hasThreshold && { height: plotHeight, backgroundColor: colors.surfaceMuted };
  return (
    <View
      accessible
      role="img"
      aria-label={bars.map((bar) => bar.accessibilityLabel).join(' ')}
      style={styles.chart}
    >
      <View style={styles.columns}>
        {bars.map(({ value, valueLabel, color }, barIndex) => (
          <View key={barIndex} style={styles.column}>
            <ChartLabel text={valueLabel} />
            <View style={[styles.track, trackStyle]}>
              <View
                style={{
                  height: Math.max(MIN_BAR_HEIGHT, getHeight(value)),
                  backgroundColor: colors[value > 0 ? color : 'border'],
                }}
              />
            </View>
          </View>
        ))}
        {hasThreshold && (
          <Svg
            width="100%"
            height={2}
            style={[styles.threshold, { bottom: getHeight(thresholdValue) - 1 }]}
          >
            {/* Shows between the dashes, so that the line is visible over a bar of any color. */}
            <Line x1="0" x2="100%" y1="1" y2="1" stroke={colors.surface} />
            <Line x1="0" x2="100%" y1="1" y2="1" stroke={colors.text} strokeDasharray="4 4" />
          </Svg>
        )}
      </View>
      <View style={styles.columns}>
        {bars.map(({ axisLabel }, barIndex) => (
          <View key={barIndex} style={styles.column}>
            <ChartLabel text={axisLabel} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  track: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    width: '80%',
    maxWidth: 38,
    borderRadius: spacing.sm,
  },
  threshold: { position: 'absolute' },
});
