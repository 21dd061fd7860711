import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

import { useTranslation } from '../translation';
import { SearchResultRow } from './SearchResultRow';
import type { SearchResult } from '../../utils/questionSearch';
import { CardList, ROW_BATCH_SIZE } from '../primitives/CardList';
import { Text } from '../primitives/Text';

type SearchResultListProps = {
  results: SearchResult[];
  /** Each new value scrolls the list to the top. */
  searchKey: string;
  footer: ReactNode;
  onPress: (questionId: string) => void;
};

export function SearchResultList({
  results,
  searchKey,
  footer,
  onPress,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  // A keystroke updates the rows above the keyboard at once, and the rest in a deferred render.
  const deferredResults = useDeferredValue(results);
  const items = [
    ...results.slice(0, ROW_BATCH_SIZE),
    ...deferredResults.slice(ROW_BATCH_SIZE, results.length),
  ];
  return (
    <CardList
      items={items}
      scrollKey={searchKey}
      renderRow={(result) => <SearchResultRow result={result} onPress={onPress} />}
      header={
        <Text variant="caption" color="textMuted">
          {t('search.resultCount', { count: results.length })}
        </Text>
      }
      footer={footer}
    />
  );
}
