import { useState, type ReactElement } from 'react';

import { SearchHeader } from './SearchHeader';
import { SearchResults } from './SearchResults';
import { createSearchStore } from './searchStore';
import { Screen } from '../../components/primitives/Screen';

/** The query is in a store, so that a keystroke renders only the components that select it. */
export function SearchScreen(): ReactElement {
  const [searchStore] = useState(createSearchStore);
  return (
    <Screen header={<SearchHeader searchStore={searchStore} />} isScrollable={false}>
      <SearchResults searchStore={searchStore} />
    </Screen>
  );
}
