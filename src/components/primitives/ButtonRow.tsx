import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

/** Fits a two-word label at 100% text. */
const MIN_BUTTON_WIDTH = 132;

type ButtonRowProps = {
  children: ReactNode;
  /** At large text sizes each button then takes its label's width, so that short ones share a row. */
  hasShortLabels?: boolean;
};

/** Lays buttons out at equal widths, and stacks them when their labels would not fit. */
export function ButtonRow({ children, hasShortLabels = false }: ButtonRowProps): ReactElement {
  const { fontScale } = useTheme();
  const flexBasis = hasShortLabels && fontScale > 1 ? 'auto' : MIN_BUTTON_WIDTH * fontScale;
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
