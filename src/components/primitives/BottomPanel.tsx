import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GuardedPressable } from './GuardedPressable';
import { createStylesHook } from '../theme/theme';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../theme/tokens';

type BottomPanelProps = ViewProps & {
  /** Called for a tap on the scrim and for VoiceOver's back gesture. */
  onDismiss?: () => void;
};

/** The scrim and the rounded panel of a Dialog or a Sheet. */
export function BottomPanel({ onDismiss, style, ...viewProps }: BottomPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}>
      <GuardedPressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onDismiss}
      />
      <View onAccessibilityEscape={onDismiss} style={[styles.panel, style]} {...viewProps} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
}));
