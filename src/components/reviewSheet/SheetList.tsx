import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { Language } from '../../utils/language';
import type { SheetEntry, SheetGroup } from '../../utils/study/reviewSheet';
import { LanguageScope } from '../contentLanguage';
import { CardListRow } from '../primitives/CardList';
import { useContentPadding } from '../primitives/ScrollArea';
import { SectionHeader } from '../primitives/SectionHeader';
import { spacing } from '../theme/tokens';

/** In viewport heights. A change of sheet or self-test renders the whole window at once. */
const WINDOW_SIZE = 5;

type SheetListProps = {
  groups: SheetGroup[];
  titleLanguage: Language;
  renderEntry: (entry: SheetEntry) => ReactElement;
  header: ReactNode;
  footer: ReactNode;
  emptyState: ReactElement;
};

/** A virtualized list with one card a group. Its Screen needs `isScrollable={false}`. */
export function SheetList({
  groups,
  titleLanguage,
  renderEntry,
  header,
  footer,
  emptyState,
}: SheetListProps): ReactElement {
  return (
    <SectionList
      sections={groups.map(({ id, title, entries }) => ({ key: id, title, data: entries }))}
      renderSectionHeader={({ section }) => (
        <View style={styles.groupHeader}>
          <LanguageScope language={titleLanguage}>
            <SectionHeader title={section.title[titleLanguage]} detail={`${section.data.length}`} />
          </LanguageScope>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardListRow index={index} rowCount={section.data.length}>
          {renderEntry(item)}
        </CardListRow>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, useContentPadding()]}
      stickySectionHeadersEnabled={false}
      windowSize={WINDOW_SIZE}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: spacing.xs },
  groupHeader: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
