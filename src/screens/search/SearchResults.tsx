import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useSearchResults } from './useSearchResults';
import { CardList } from '../../components/primitives/CardList';
import { ScrollArea } from '../../components/primitives/ScrollArea';
import { Text } from '../../components/primitives/Text';
import { SearchEmptyState } from '../../components/search/SearchEmptyState';
import { SearchResultRow } from '../../components/search/SearchResultRow';
import { useTranslation } from '../../components/translation';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { SearchFilter, SearchResult } from '../../utils/contentSearch/questionSearch';
import { UnlockLink } from '../shared/UnlockLink';
import { useStudyNavigation } from '../shared/useStudyNavigation';

type SearchResultsProps = {
  query: string;
  filter: SearchFilter;
  onClearFilter: () => void;
  onSelectSuggestion: (suggestion: string) => void;
};

export function SearchResults({
  query,
  filter,
  onClearFilter,
  onSelectSuggestion,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { openQuestion } = useStudyNavigation();
  const { hasQuery, results, lockedMatchCount } = useSearchResults(query, filter);
  const listRef = useRef<FlatList<SearchResult>>(null);
  const countText = t('search.resultCount', { count: results.length });
  useAnnouncement(hasQuery ? countText : undefined);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  const unlockLink = lockedMatchCount > 0 && (
    <UnlockLink title={t('search.lockedMatches', { count: lockedMatchCount })} />
  );

  if (results.length > 0) {
    return (
      <CardList
        ref={listRef}
        items={results}
        renderRow={(result) => <SearchResultRow result={result} onPress={openQuestion} />}
        header={
          <Text variant="caption" color="textMuted">
            {countText}
          </Text>
        }
        footer={unlockLink}
      />
    );
  }
  return (
    <ScrollArea>
      {unlockLink}
      <SearchEmptyState
        filter={filter}
        hasQuery={hasQuery}
        hasLockedMatches={lockedMatchCount > 0}
        onClearFilter={onClearFilter}
        onSelectSuggestion={onSelectSuggestion}
      />
    </ScrollArea>
  );
}
