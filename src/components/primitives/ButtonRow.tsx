import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

/** Fits a two-word label at 100% text. */
const MIN_BUTTON_WIDTH = 132;

/** Lays buttons out at equal widths, and stacks them when their labels would not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_BUTTON_WIDTH * useTheme().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
