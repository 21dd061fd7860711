import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ContentLanguageContext } from '../../components/contentLanguage';
import { ToastContext } from '../../components/primitives/Toast';
import { dismissToast } from '../../state/actions/toast';
import { useScreenStore, useStores } from '../../state/storesContext';
import { SetConflictProvider } from '../shared/SetConflictProvider';
import { useCloseScreen } from '../shared/useCloseScreen';
import { useDefaultContentLanguage } from '../shared/useDefaultContentLanguage';

/** Gives every screen VoiceOver's back gesture, the toast, the content language and the set dialog. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const stores = useStores();
  const isFocused = useIsFocused();
  const toast = useStore(stores.toast, (state) => (isFocused ? state.toast : null));
  const override = useScreenStore(stores.contentLanguage, (state) => state.override);
  const defaultLanguage = useDefaultContentLanguage();
  return (
    <View collapsable={false} onAccessibilityEscape={useCloseScreen()} style={styles.layout}>
      <ToastContext value={toast && { toast, dismissToast: () => dismissToast(stores) }}>
        <ContentLanguageContext value={override ?? defaultLanguage}>
          <SetConflictProvider>{children}</SetConflictProvider>
        </ContentLanguageContext>
      </ToastContext>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
