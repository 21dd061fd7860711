import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

export function Card({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

/** A card of a few full-width rows, with a divider between them. For many rows use CardList. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.rows}>
        {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.sm, padding: spacing.lg },
  // Moves the first row's divider under the card's border.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}));
