import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GuardedPressable } from './GuardedPressable';
import { IconButton } from './IconButton';
import { createStylesHook } from '../theme/theme';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type SheetProps = { label: string; header: ReactNode; children: ReactNode; onClose: () => void };

/** The body of a transparent screen. Unlike a Dialog, it can lead to other screens. */
export function Sheet({ label, header, children, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}>
      <GuardedPressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <View role="dialog" aria-label={label} style={styles.sheet}>
        <View style={styles.header}>
          <View style={styles.heading}>{header}</View>
          <IconButton icon="close" color="textMuted" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          {children}
        </ScrollView>
      </View>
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
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    paddingLeft: spacing.xl,
    paddingRight: 10,
    paddingVertical: spacing.md,
  },
  heading: { flex: 1, paddingTop: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
