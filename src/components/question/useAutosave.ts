import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

const TYPING_PAUSE_MS = 600;

export type SaveStatus = 'editing' | 'saved' | 'failed';

type Autosave = {
  saveStatus: SaveStatus;
  scheduleSave: (text: string) => void;
  flushSave: () => Promise<void>;
};

/**
 * Saves after a typing pause, on an app state change and on unmount, since none of the last two
 * fires onBlur. `saveText` must be stable. `failedText` is text that an earlier save failed to store.
 */
export function useAutosave(
  saveText: (text: string) => Promise<boolean>,
  failedText: string | undefined,
): Autosave {
  const [saveStatus, setSaveStatus] = useState<SaveStatus>(
    failedText === undefined ? 'saved' : 'failed',
  );
  const pendingTextRef = useRef(failedText);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const flushSave = useCallback(async () => {
    clearTimeout(timerRef.current);
    const text = pendingTextRef.current;
    if (text === undefined) return;
    pendingTextRef.current = undefined;
    const isSaved = await saveText(text);
    const hasNewerText = pendingTextRef.current !== undefined;
    if (hasNewerText) return;
    if (!isSaved) pendingTextRef.current = text;
    setSaveStatus(isSaved ? 'saved' : 'failed');
  }, [saveText]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushSave);
    return () => {
      subscription.remove();
      void flushSave();
    };
  }, [flushSave]);

  function scheduleSave(text: string): void {
    pendingTextRef.current = text;
    setSaveStatus('editing');
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(flushSave, TYPING_PAUSE_MS);
  }

  return { saveStatus, scheduleSave, flushSave };
}
