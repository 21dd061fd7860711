import { useDeferredValue, useState, type ReactElement } from 'react';

import { SearchResults } from './SearchResults';
import { Screen } from '../../components/primitives/Screen';
import { FilterChips } from '../../components/search/FilterChips';
import { SearchInput } from '../../components/search/SearchInput';
import type { SearchFilter } from '../../utils/contentSearch/searchContent';
import { ScreenHeader } from '../shared/ScreenHeader';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  // The field is uncontrolled, so a new key is what gives it new text.
  const [inputKey, setInputKey] = useState(0);
  const deferredQuery = useDeferredValue(query);

  function replaceQuery(text: string): void {
    setQuery(text);
    setInputKey((key) => key + 1);
  }

  const header = (
    <>
      <ScreenHeader trailing={null}>
        <SearchInput
          key={inputKey}
          initialText={query}
          hasText={query !== ''}
          onChangeText={setQuery}
          onClear={() => replaceQuery('')}
        />
      </ScreenHeader>
      <FilterChips selectedFilter={filter} onSelect={setFilter} />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <SearchResults
        queryText={deferredQuery}
        filter={filter}
        onClearFilter={() => setFilter('all')}
        onSelectSuggestion={replaceQuery}
      />
    </Screen>
  );
}
