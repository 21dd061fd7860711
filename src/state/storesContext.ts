import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { Stores } from './stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores must be called under a StoresContext provider');
  return stores;
}

/**
 * Like zustand's useStore, but a covered screen does not render until it is focused again.
 * Otherwise each answer would also render every screen under Quiz.
 */
export function useScreenStore<State, Slice>(
  store: StoreApi<State>,
  selectSlice: (state: State) => Slice,
): Slice {
  const navigation = useNavigation();
  const subscribeWhileFocused = useCallback(
    (notifyChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', notifyChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) notifyChange();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribeWhileFocused, () => selectSlice(store.getState()));
}
