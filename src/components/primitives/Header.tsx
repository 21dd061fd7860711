import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type HeaderProps = {
  onBack: () => void;
  backStyle?: 'back' | 'close';
  title?: string;
  /** Takes the position of the title. */
  children?: ReactNode;
  /** By default an empty spacer, which keeps the title centered. */
  trailing?: ReactNode;
};

export function Header({
  onBack,
  backStyle = 'back',
  title,
  children,
  trailing,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {backStyle === 'back' ? (
        <IconButton icon="chevron-back" label={t('common.goBack')} onPress={onBack} />
      ) : (
        <IconButton
          icon="close"
          size={28}
          color="textMuted"
          label={t('common.close')}
          onPress={onBack}
        />
      )}
      <View style={styles.center}>
        {title !== undefined && (
          <Text role="heading" variant="heading" isCentered maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
        {children}
      </View>
      {trailing === undefined ? <View style={styles.spacer} /> : trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  center: { flex: 1 },
  spacer: { width: MIN_TARGET_SIZE },
});
