import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { AdSlotProps } from './platformComponents';
import { ChapterArt } from '../illustrations/ChapterArt';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createStylesHook } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

/** The app's own banner. It is bundled, so it loads at once and works offline. */
export function HouseAdSlot({ onLoad, onOpenUnlock }: AdSlotProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => {
    onLoad();
  }, [onLoad]);

  return (
    <Touchable onPress={onOpenUnlock} style={styles.banner}>
      <ChapterArt chapterId={4} size={40} />
      <View style={styles.body}>
        <Text variant="bodyStrong">{t('ad.title')}</Text>
        <Text variant="caption" color="textMuted">
          {t('ad.label')}
        </Text>
      </View>
      <Icon name="chevron-forward" color="textMuted" size={18} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  body: { flex: 1 },
}));
