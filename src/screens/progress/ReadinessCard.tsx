import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/primitives/Card';
import { ProgressRing } from '../../components/primitives/ProgressRing';
import { Text } from '../../components/primitives/Text';
import { useTheme } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { useFullBank } from '../../state/hooks';
import { PASS_PERCENT } from '../../utils/exam/mockExam';
import {
  calculateReadiness,
  MIN_SEEN_QUESTION_COUNT,
  type Readiness,
} from '../../utils/progress/readiness';
import type { StudySnapshot } from '../../utils/study/studySource';

type ReadinessDisplay = {
  ratio: number;
  ringText: string;
  ringLabel: string;
  overline: string;
  headline: string;
  caption: string;
};

export function ReadinessCard({ snapshot }: { snapshot: StudySnapshot }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const readiness = calculateReadiness(snapshot, useFullBank().questions.length);
  const isEstimated = readiness.status === 'estimated';
  const { ratio, ringText, ringLabel, overline, headline, caption } = describeReadiness(
    readiness,
    t,
  );
  return (
    <Card>
      <View style={[styles.content, !isCompact && styles.sideBySide]}>
        <ProgressRing
          ratio={ratio}
          size={104}
          color={isEstimated ? 'accent' : 'primary'}
          label={ringLabel}
        >
          <Text variant={isEstimated ? 'headline' : 'heading'} maxFontSizeMultiplier={1}>
            {ringText}
          </Text>
        </ProgressRing>
        <View style={styles.text}>
          <Text variant="caption" color="textMuted" isCentered={isCompact}>
            {overline}
          </Text>
          <Text role="heading" variant="heading" isCentered={isCompact}>
            {headline}
          </Text>
          <Text variant="caption" color="textMuted" isCentered={isCompact}>
            {caption}
          </Text>
        </View>
      </View>
    </Card>
  );
}

function describeReadiness(readiness: Readiness, t: TFunction): ReadinessDisplay {
  if (readiness.status === 'estimated') {
    const { percent, lowPercent, highPercent } = readiness;
    return {
      ratio: percent / 100,
      ringText: `${percent}%`,
      ringLabel: t('readiness.ringLabel', { percent }),
      overline: t('readiness.overline'),
      headline: t('readiness.range', { lowPercent, highPercent }),
      caption: t('readiness.disclaimer', { passPercent: PASS_PERCENT }),
    };
  }
  const requiredCount = MIN_SEEN_QUESTION_COUNT;
  const seenCount = requiredCount - readiness.remainingCount;
  return {
    ratio: seenCount / requiredCount,
    ringText: `${seenCount}/${requiredCount}`,
    ringLabel: t('readiness.seenLabel', { seenCount, requiredCount }),
    overline: t('readiness.title'),
    headline: t('readiness.remaining', { count: readiness.remainingCount }),
    caption: t('readiness.requirement', { requiredCount }),
  };
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  text: { flexShrink: 1, gap: 2 },
});
