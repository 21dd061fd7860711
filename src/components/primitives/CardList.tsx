import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, View } from 'react-native';

import { useContentPadding } from './ScrollArea';
import { createStylesHook } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

type CardListProps<Item> = {
  /** A row is keyed by its item's `id`, else by its index. */
  items: readonly Item[];
  renderRow: (item: Item, index: number) => ReactElement;
  ref?: Ref<FlatList<Item>>;
  header?: ReactNode;
  footer?: ReactNode;
};

/** A virtualized list drawn as one card. It scrolls, so its Screen needs `isScrollable={false}`. */
export function CardList<Item>({
  items,
  renderRow,
  ref,
  header,
  footer,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      ref={ref}
      data={items}
      renderItem={({ item, index }) => (
        <CardListRow index={index} rowCount={items.length}>
          {renderRow(item, index)}
        </CardListRow>
      )}
      ListHeaderComponent={
        <View style={[styles.section, items.length > 0 && styles.header]}>{header}</View>
      }
      ListFooterComponent={<View style={[styles.section, styles.footer]}>{footer}</View>}
      contentContainerStyle={useContentPadding()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

type CardListRowProps = { index: number; rowCount: number; children: ReactNode };

/** Draws one row's part of a card, for a list that renders its rows separately. */
export function CardListRow({ index, rowCount, children }: CardListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, index === 0 && styles.firstRow, index === rowCount - 1 && styles.lastRow]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
