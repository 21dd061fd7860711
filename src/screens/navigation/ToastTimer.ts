import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { dismissToast } from '../../state/actions/toast';
import { useStores } from '../../state/storesContext';
import type { ToastMessage } from '../../utils/toast';

const SUCCESS_DURATION_MS = 3000;
const DEFAULT_DURATION_MS = 6000;
/** A screen reader reaches the toast's action only after the screen's content. */
const SCREEN_READER_ACTION_DURATION_MS = 30_000;

/** Announces each toast once and dismisses it, whichever screens show it meanwhile. */
export function ToastTimer(): null {
  const stores = useStores();
  const toast = useStore(stores.toast, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const { text, action } = toast;
    AccessibilityInfo.announceForAccessibility(action ? `${text}, ${action.label}` : text);
    const timer = getDurationMs(toast).then((durationMs) =>
      setTimeout(() => dismissToast(stores), durationMs),
    );
    return () => void timer.then(clearTimeout);
  }, [stores, toast]);

  return null;
}

async function getDurationMs({ tone, action }: ToastMessage): Promise<number> {
  if (action && (await AccessibilityInfo.isScreenReaderEnabled()))
    return SCREEN_READER_ACTION_DURATION_MS;
  return tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS;
}
