import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateRatio } from '../../utils/math';
import { ProgressRing } from '../primitives/ProgressRing';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type ScoreSummaryProps = {
  correctCount: number;
  totalCount: number;
  isSuccess: boolean;
  headline: string;
  caption: string;
};

export function ScoreSummary({
  correctCount,
  totalCount,
  isSuccess,
  headline,
  caption,
}: ScoreSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <ProgressRing
        ratio={calculateRatio(correctCount, totalCount)}
        size={isSuccess ? 184 : 168}
        color={isSuccess ? 'success' : 'accent'}
        label={t('result.scoreLabel', { correctCount, totalCount })}
      >
        <Text
          variant={totalCount < 100 ? 'score' : 'headline'}
          maxFontSizeMultiplier={1}
        >{`${correctCount}/${totalCount}`}</Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {t('stats.correct')}
        </Text>
      </ProgressRing>
      <Text
        role="heading"
        variant={isSuccess ? 'display' : 'title'}
        isCentered
        style={styles.headline}
      >
        {headline}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  headline: { marginTop: spacing.sm },
});
