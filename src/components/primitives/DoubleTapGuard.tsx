import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUARD_DURATION_MS = 400;
/** A footer of one button, with its padding. */
const GUARD_HEIGHT = 80;

/**
 * Absorbs touches over the footer for GUARD_DURATION_MS after it mounts, so that the second tap of
 * a double tap cannot reach the control that has replaced the tapped button.
 */
export function DoubleTapGuard(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  return (
    <View
      onStartShouldSetResponder={() => true}
      style={[styles.guard, { height: GUARD_HEIGHT + insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({ guard: { position: 'absolute', right: 0, bottom: 0, left: 0 } });
