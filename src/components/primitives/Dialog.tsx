import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomPanel } from './BottomPanel';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Text } from './Text';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type DialogProps = {
  title: string;
  children: ReactNode;
  actions?: ReactNode;
  /** Called for a tap outside and the system's back action. Omit it while work is in progress. */
  onDismiss?: () => void;
};

/** A sheet at the bottom of the screen, open for as long as it is rendered. */
export function Dialog({ title, children, actions, onDismiss }: DialogProps): ReactElement {
  const { isReducedMotion } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={() => onDismiss?.()}
    >
      <BottomPanel onDismiss={onDismiss} style={{ paddingBottom: insets.bottom + spacing.md }}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </BottomPanel>
    </Modal>
  );
}

type ConfirmActionsProps = {
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export function ConfirmActions({
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  isDestructive = false,
}: ConfirmActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
