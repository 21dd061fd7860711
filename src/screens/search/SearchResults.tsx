import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { replaceQuery, type SearchStore } from './searchStore';
import { useSearchResults } from './useSearchResults';
import { ScrollArea } from '../../components/primitives/ScrollArea';
import { SearchEmptyState } from '../../components/search/SearchEmptyState';
import { SearchResultList } from '../../components/search/SearchResultList';
import { useTranslation } from '../../components/translation';
import { useAnnouncement } from '../../components/useAnnouncement';
import { UnlockLink } from '../shared/UnlockLink';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function SearchResults({ searchStore }: { searchStore: SearchStore }): ReactElement {
  const { t } = useTranslation();
  const { openQuestion } = useStudyNavigation();
  const { query, filter } = useStore(searchStore);
  const { hasQuery, results, lockedMatchCount } = useSearchResults(query, filter);
  useAnnouncement(hasQuery ? t('search.resultCount', { count: results.length }) : undefined);

  const unlockLink = lockedMatchCount > 0 && (
    <UnlockLink title={t('search.lockedMatches', { count: lockedMatchCount })} />
  );

  if (results.length > 0) {
    return (
      <SearchResultList
        // A new filter replaces every row at once.
        key={filter}
        results={results}
        query={query}
        footer={unlockLink}
        onPress={openQuestion}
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
        onClearFilter={() => searchStore.setState({ filter: 'all' })}
        onSelectSuggestion={(suggestion) => replaceQuery(searchStore, suggestion)}
      />
    </ScrollArea>
  );
}
