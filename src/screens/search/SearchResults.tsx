import type { ReactElement } from 'react';

import { SearchGroups } from './SearchGroups';
import { useFilteredQuestionIds, useSearchResults } from './useSearchResults';
import { ScrollArea } from '../../components/primitives/ScrollArea';
import { Spinner } from '../../components/primitives/Spinner';
import { SearchEmptyState } from '../../components/search/SearchEmptyState';
import { useTranslation } from '../../components/translation';
import { useLockedCount } from '../../state/locking';
import type { SearchFilter } from '../../utils/contentSearch/searchContent';
import { LockedCountLink } from '../shared/LockedCountLink';
import { UnlockLink } from '../shared/UnlockLink';

const LOCKED_ITEM_TYPE_BY_FILTER = {
  missed: 'misses',
  withMemo: 'memos',
  bookmarked: 'bookmarks',
} as const;

type SearchResultsProps = {
  queryText: string;
  filter: SearchFilter;
  onClearFilter: () => void;
  onSelectSuggestion: (suggestion: string) => void;
};

export function SearchResults({
  queryText,
  filter,
  onClearFilter,
  onSelectSuggestion,
}: SearchResultsProps): ReactElement {
  const questionIds = useFilteredQuestionIds(filter);
  const lockedItemCount = useLockedCount(questionIds ?? []);
  const results = useSearchResults(queryText, questionIds);
  if (!results) {
    return (
      <ScrollArea>
        <Spinner />
      </ScrollArea>
    );
  }

  const { query, groups, lockedMatchCount } = results;
  const lockedCount = filter === 'all' ? lockedMatchCount : lockedItemCount;
  const lockedLink = lockedCount > 0 && <LockedLink filter={filter} count={lockedCount} />;
  if (groups.length > 0) {
    return <SearchGroups key={filter} groups={groups} query={query} footer={lockedLink} />;
  }
  return (
    <ScrollArea>
      {lockedLink}
      <SearchEmptyState
        filter={filter}
        hasQuery={query.length > 0}
        hasLockedItems={lockedCount > 0}
        onClearFilter={onClearFilter}
        onSelectSuggestion={onSelectSuggestion}
      />
    </ScrollArea>
  );
}

function LockedLink({ filter, count }: { filter: SearchFilter; count: number }): ReactElement {
  const { t } = useTranslation();
  return filter === 'all' ? (
    <UnlockLink title={t('search.lockedMatches', { count })} />
  ) : (
    <LockedCountLink type={LOCKED_ITEM_TYPE_BY_FILTER[filter]} count={count} />
  );
}
