import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Longer than the interval between keystrokes, so that only the final message is read. */
const DEBOUNCE_MS = 400;

/** Has the screen reader announce `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message === undefined) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
