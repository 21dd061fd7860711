import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ToastContext } from '../../components/primitives/Toast';
import { dismissToast } from '../../state/actions/toast';
import { useStores } from '../../state/storesContext';
import { SetConflictProvider } from '../shared/SetConflictProvider';
import { useCloseScreen } from '../shared/useCloseScreen';

/** Gives every screen VoiceOver's back gesture, the toast while focused, and the set dialog. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const stores = useStores();
  const isFocused = useIsFocused();
  const toast = useStore(stores.toast, (state) => (isFocused ? state.toast : null));
  return (
    <View collapsable={false} onAccessibilityEscape={useCloseScreen()} style={styles.layout}>
      <ToastContext value={toast && { toast, dismissToast: () => dismissToast(stores) }}>
        <SetConflictProvider>{children}</SetConflictProvider>
      </ToastContext>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
