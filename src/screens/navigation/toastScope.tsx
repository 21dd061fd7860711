import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { ToastContext } from '../../components/primitives/Toast';
import { dismissToast } from '../../state/actions/toast';
import { useStores } from '../../state/storesContext';

const SUCCESS_TOAST_DURATION_MS = 3000;
const TOAST_DURATION_MS = 6000;

/** Gives the current toast to the focused screen, which draws it above its own footer. */
export function ToastScope({ children }: { children: ReactNode }): ReactElement {
  const stores = useStores();
  const isFocused = useIsFocused();
  const toast = useStore(stores.toast, (state) => (isFocused ? state.toast : null));
  return (
    <ToastContext value={toast && { toast, dismissToast: () => dismissToast(stores) }}>
      {children}
    </ToastContext>
  );
}

/** Announces each toast once and dismisses it, whichever screens show it meanwhile. */
export function ToastTimer(): null {
  const stores = useStores();
  const toast = useStore(stores.toast, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const durationMs = toast.tone === 'success' ? SUCCESS_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => dismissToast(stores), durationMs);
    return () => clearTimeout(timer);
  }, [stores, toast]);

  return null;
}
