import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomPanel } from './BottomPanel';
import { IconButton } from './IconButton';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type SheetProps = { label: string; header: ReactNode; children: ReactNode; onClose: () => void };

/** The body of a transparent screen. Unlike a Dialog, it can lead to other screens. */
export function Sheet({ label, header, children, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BottomPanel role="dialog" aria-label={label} onDismiss={onClose} style={styles.sheet}>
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
    </BottomPanel>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: { backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    paddingLeft: spacing.xl,
    paddingRight: 10,
    paddingVertical: spacing.md,
  },
  heading: { flex: 1, paddingTop: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
