import {
  createContext,
  useContext,
  useDeferredValue,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { FlatList } from 'react-native';

import { SearchResultRow } from './SearchResultRow';
import type { SearchResult } from '../../utils/questionSearch';
import { CardList } from '../primitives/CardList';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';

/** The rows that fit above the keyboard. */
const TOP_ROW_COUNT = 3;
/** The rows that fill a phone's screen. */
const MAX_VISIBLE_ROW_COUNT = 8;

type ListContent = { results: SearchResult[]; footer: ReactNode };

type SearchResultListProps = ListContent & {
  /** Each new value scrolls the list to the top. */
  query: string;
  onPress: (questionId: string) => void;
};

const LatestContentContext = createContext<ListContent>({ results: [], footer: null });

/**
 * A keystroke updates the count, the top rows and the footer at once, through a context.
 * The virtualized list, with its other rows, follows in a deferred render.
 */
export function SearchResultList({
  results,
  footer,
  query,
  onPress,
}: SearchResultListProps): ReactElement {
  const listRef = useRef<FlatList<SearchResult>>(null);
  const deferredResults = useDeferredValue(results);
  // Only a render of the list adds or removes a row.
  const canDeferList = countVisibleRows(results) === countVisibleRows(deferredResults);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <LatestContentContext value={{ results, footer }}>
      <CardList
        ref={listRef}
        items={canDeferList ? deferredResults : results}
        renderRow={(result, index) =>
          index < TOP_ROW_COUNT ? (
            <LatestRow index={index} onPress={onPress} />
          ) : (
            <SearchResultRow result={result} onPress={onPress} />
          )
        }
        header={<LatestCount />}
        footer={<LatestFooter />}
      />
    </LatestContentContext>
  );
}

function countVisibleRows(results: SearchResult[]): number {
  return Math.min(results.length, MAX_VISIBLE_ROW_COUNT);
}

function LatestCount(): ReactElement {
  const { t } = useTranslation();
  const count = useContext(LatestContentContext).results.length;
  return (
    <Text variant="caption" color="textMuted">
      {t('search.resultCount', { count })}
    </Text>
  );
}

type LatestRowProps = { index: number; onPress: (questionId: string) => void };

function LatestRow({ index, onPress }: LatestRowProps): ReactNode {
  const result = useContext(LatestContentContext).results[index];
  return result && <SearchResultRow result={result} onPress={onPress} />;
}

function LatestFooter(): ReactNode {
  return useContext(LatestContentContext).footer;
}
