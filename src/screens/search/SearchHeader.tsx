import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { replaceQuery, type SearchStore } from './searchStore';
import { FilterChips } from '../../components/search/FilterChips';
import { SearchInput } from '../../components/search/SearchInput';
import { ScreenHeader } from '../shared/ScreenHeader';

export function SearchHeader({ searchStore }: { searchStore: SearchStore }): ReactElement {
  const field = useStore(searchStore, (state) => state.field);
  const hasText = useStore(searchStore, (state) => state.query !== '');
  const selectedFilter = useStore(searchStore, (state) => state.filter);
  return (
    <>
      <ScreenHeader trailing={null}>
        <SearchInput
          key={field.key}
          initialText={field.initialText}
          hasText={hasText}
          onChangeText={(query) => searchStore.setState({ query })}
          onClear={() => replaceQuery(searchStore, '')}
        />
      </ScreenHeader>
      <FilterChips
        selectedFilter={selectedFilter}
        onSelect={(filter) => searchStore.setState({ filter })}
      />
    </>
  );
}
