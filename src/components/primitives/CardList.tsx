import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useContentPadding } from './ScrollArea';
import { createStylesHook } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

type CardListProps<Item> = {
  items: readonly Item[];
  /** By default the item's `id`, else its index. */
  getKey?: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
};

/** A virtualized list drawn as one card. It scrolls, so its Screen needs `isScrollable={false}`. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        <View style={[styles.section, items.length > 0 && styles.header]}>{header}</View>
      }
      ListFooterComponent={<View style={[styles.section, styles.footer]}>{footer}</View>}
      contentContainerStyle={useContentPadding()}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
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
