import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SearchFilter } from '../../utils/questionSearch';

type SearchState = {
  query: string;
  filter: SearchFilter;
  /** The field is uncontrolled, so a new key is what gives it new text. */
  field: { key: number; initialText: string };
};

export type SearchStore = StoreApi<SearchState>;

export function createSearchStore(): SearchStore {
  return createStore<SearchState>(() => ({
    query: '',
    filter: 'all',
    field: { key: 0, initialText: '' },
  }));
}

/** Sets a `query` that the user did not type. */
export function replaceQuery(searchStore: SearchStore, query: string): void {
  searchStore.setState(({ field }) => ({
    query,
    field: { key: field.key + 1, initialText: query },
  }));
}
