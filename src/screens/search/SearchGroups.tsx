import type { TFunction } from 'i18next';
import { Fragment, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type FlatList } from 'react-native';

import { SearchResultRow } from './SearchResultRow';
import { Button } from '../../components/primitives/Button';
import { RowCard } from '../../components/primitives/Card';
import { CardList } from '../../components/primitives/CardList';
import { useContentPadding } from '../../components/primitives/ScrollArea';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { useTheme } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { SearchGroup } from '../../utils/contentSearch/searchContent';
import type { SearchEntry } from '../../utils/contentSearch/searchEntry';
import type { SearchQuery } from '../../utils/contentSearch/searchQuery';

const OVERVIEW_ROW_COUNT = 3;

type GroupType = SearchGroup['type'];

type SearchGroupsProps = { groups: SearchGroup[]; query: SearchQuery; footer: ReactNode };

/** Shows the first rows of each group, or one group whole. A new query returns to the overview. */
export function SearchGroups({ groups, query, footer }: SearchGroupsProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ type: GroupType; query: SearchQuery }>();
  useAnnouncement(formatSummary(groups, t));

  const selectedGroup = groups.find(
    ({ type }) => selection?.query === query && selection.type === type,
  );
  const wholeGroup = groups.length === 1 ? groups[0] : selectedGroup;
  if (!wholeGroup) {
    return (
      <GroupOverview
        groups={groups}
        query={query}
        footer={footer}
        onSelectGroup={(type) => setSelection({ type, query })}
      />
    );
  }
  return (
    <WholeGroup
      group={wholeGroup}
      query={query}
      footer={footer}
      onClose={groups.length > 1 ? () => setSelection(undefined) : undefined}
    />
  );
}

type GroupOverviewProps = SearchGroupsProps & { onSelectGroup: (type: GroupType) => void };

function GroupOverview({ groups, query, footer, onSelectGroup }: GroupOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.overview, useContentPadding()]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      {!isLargeText && (
        <Text variant="caption" color="textMuted">
          {formatSummary(groups, t)}
        </Text>
      )}
      {groups.map(({ type, entries }) => (
        <Fragment key={type}>
          <SectionHeader title={t(`search.groups.${type}`)} />
          <RowCard>
            {entries.slice(0, OVERVIEW_ROW_COUNT).map((entry, rowIndex) => (
              <SearchResultRow key={rowIndex} entry={entry} groupEntries={entries} query={query} />
            ))}
            {entries.length > OVERVIEW_ROW_COUNT && (
              <Button
                variant="plain"
                label={t('search.showAll', {
                  results: t(`search.counts.${type}`, { count: entries.length }),
                })}
                onPress={() => onSelectGroup(type)}
              />
            )}
          </RowCard>
        </Fragment>
      ))}
      {footer}
    </ScrollView>
  );
}

type WholeGroupProps = {
  group: SearchGroup;
  query: SearchQuery;
  footer: ReactNode;
  onClose?: () => void;
};

function WholeGroup({ group, query, footer, onClose }: WholeGroupProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<SearchEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      {onClose && (
        <View style={styles.closeRow}>
          <View style={styles.closeButton}>
            <Button
              variant="plain"
              icon="chevron-back"
              label={t('search.allResults')}
              onPress={onClose}
            />
          </View>
        </View>
      )}
      <CardList
        ref={listRef}
        items={group.entries}
        renderRow={(entry) => (
          <SearchResultRow entry={entry} groupEntries={group.entries} query={query} />
        )}
        header={
          <SectionHeader
            title={t(`search.groups.${group.type}`)}
            detail={t('search.resultCount', { count: group.entries.length })}
          />
        }
        footer={footer}
      />
    </>
  );
}

function formatSummary(groups: readonly SearchGroup[], t: TFunction): string {
  return groups
    .map(({ type, entries }) => t(`search.counts.${type}`, { count: entries.length }))
    .join(t('search.countSeparator'));
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
  closeRow: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  // In Yoga, a Button that is a direct child of the row would grow to the screen's width.
  closeButton: { flexShrink: 1 },
});
