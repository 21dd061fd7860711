import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChapterArt } from '../../components/illustrations/ChapterArt';
import { CheckList } from '../../components/primitives/CheckList';
import { Text } from '../../components/primitives/Text';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useFullBank, useUnlockedBank } from '../../state/hooks';
import { EXAM_FORMATS } from '../../utils/exam/mockExam';

/** The tile sizes are for a screen of this width, and shrink on a narrower one. */
const DESIGN_WIDTH = 390;

/** Below this height the illustration would push the products out of view. */
const SHORT_SCREEN_HEIGHT = 740;

const TILES = [
  { chapterId: 5, size: 52 },
  { chapterId: 3, size: 64 },
  { chapterId: 2, size: 88 },
  { chapterId: 4, size: 64 },
  { chapterId: 6, size: 52 },
];

export function UnlockBenefits({ ownsAllQuestions }: { ownsAllQuestions: boolean }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const tileScale = Math.min(1, width / DESIGN_WIDTH);
  const isShortScreen = height < SHORT_SCREEN_HEIGHT;
  const lockedCount = useFullBank().questions.length - useUnlockedBank().questions.length;
  return (
    <View style={styles.container}>
      {!isShortScreen && (
        <View style={styles.tiles}>
          {TILES.map(({ chapterId, size }) => (
            <ChapterArt key={chapterId} chapterId={chapterId} size={size * tileScale} />
          ))}
        </View>
      )}
      <Text role="heading" variant={isShortScreen ? 'title' : 'display'} isCentered>
        {ownsAllQuestions ? t('unlock.removeAdsTitle') : t('unlock.title')}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {t('unlock.onePayment')}
      </Text>
      <View style={styles.benefits}>
        {ownsAllQuestions ? (
          <Text isCentered>{t('unlock.bundleAtFullPrice')}</Text>
        ) : (
          <CheckList
            items={[
              t('unlock.benefitQuestions', { lockedCount }),
              t('unlock.benefitExam', EXAM_FORMATS.full),
              t('unlock.benefitOffline'),
            ]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  tiles: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: spacing.lg },
  benefits: { maxWidth: '100%', marginTop: spacing.md, marginBottom: spacing.xs },
});
