import {
  createContext,
  useContext,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react';

import { SearchResultRow } from './SearchResultRow';
import type { SearchResult } from '../../utils/questionSearch';
import { CardList, ROW_BATCH_SIZE } from '../primitives/CardList';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';

type SearchResultListProps = {
  results: SearchResult[];
  /** Each new value scrolls the list to the top. */
  searchKey: string;
  footer: ReactNode;
  onPress: (questionId: string) => void;
};

const LatestResultsContext = createContext<SearchResult[]>([]);

/**
 * A keystroke updates the count and the rows above the keyboard at once, through a context.
 * The virtualized list, with its other rows, follows in a deferred render.
 */
export function SearchResultList(props: SearchResultListProps): ReactElement {
  const deferredProps = useDeferredValue(props);
  const hasSameTopRows = countTopRows(props.results) === countTopRows(deferredProps.results);
  const { results, searchKey, footer, onPress } = hasSameTopRows ? deferredProps : props;
  return (
    <LatestResultsContext value={props.results}>
      <CardList
        items={results}
        scrollKey={searchKey}
        renderRow={(result, index) =>
          index < ROW_BATCH_SIZE ? (
            <LatestResultRow index={index} onPress={onPress} />
          ) : (
            <SearchResultRow result={result} onPress={onPress} />
          )
        }
        header={<LatestResultCount />}
        footer={footer}
      />
    </LatestResultsContext>
  );
}

function countTopRows(results: SearchResult[]): number {
  return Math.min(results.length, ROW_BATCH_SIZE);
}

function LatestResultCount(): ReactElement {
  const { t } = useTranslation();
  const count = useContext(LatestResultsContext).length;
  return (
    <Text variant="caption" color="textMuted">
      {t('search.resultCount', { count })}
    </Text>
  );
}

type LatestResultRowProps = { index: number; onPress: (questionId: string) => void };

function LatestResultRow({ index, onPress }: LatestResultRowProps): ReactNode {
  const result = useContext(LatestResultsContext)[index];
  return result && <SearchResultRow result={result} onPress={onPress} />;
}
