import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

const AUTOSAVE_DEBOUNCE_MS = 600;

type Autosave = {
  isSaveScheduled: boolean;
  scheduleSave: (text: string) => void;
  flushSave: () => void;
};

/**
 * Saves after a typing pause. Also saves on an app state change and on unmount, since neither
 * fires onBlur. `saveText` must be stable.
 */
export function useAutosave(saveText: (text: string) => void): Autosave {
  const [isSaveScheduled, setIsSaveScheduled] = useState(false);
  const scheduledTextRef = useRef<string>(undefined);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const flushSave = useCallback(() => {
    clearTimeout(timerRef.current);
    if (scheduledTextRef.current === undefined) return;
    saveText(scheduledTextRef.current);
    scheduledTextRef.current = undefined;
    setIsSaveScheduled(false);
  }, [saveText]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushSave);
    return () => {
      subscription.remove();
      flushSave();
    };
  }, [flushSave]);

  function scheduleSave(text: string): void {
    scheduledTextRef.current = text;
    setIsSaveScheduled(true);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(flushSave, AUTOSAVE_DEBOUNCE_MS);
  }

  return { isSaveScheduled, scheduleSave, flushSave };
}
