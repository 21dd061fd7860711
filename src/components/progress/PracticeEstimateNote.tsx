import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  MIN_SEEN_COUNT_PER_CHAPTER,
  type PracticeEstimate,
} from '../../utils/progress/practiceEstimate';
import { Text } from '../primitives/Text';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type PracticeEstimateNoteProps = { estimate: PracticeEstimate; chapterCount: number };

export function PracticeEstimateNote({
  estimate,
  chapterCount,
}: PracticeEstimateNoteProps): ReactElement {
  const { t, language } = useTranslation();
  const styles = useStyles();
  if (estimate.status === 'estimated') {
    return (
      <View style={styles.note}>
        <Text variant="captionStrong">{t('estimate.range', estimate)}</Text>
      </View>
    );
  }
  const chapterList = estimate.shortfalls
    .map(({ chapter, remainingCount }) =>
      t('estimate.shortfall', { title: chapter.title[language], remainingCount }),
    )
    .join(t('estimate.listSeparator'));
  return (
    <View style={styles.note}>
      <Text variant="caption">
        {t('estimate.requirement', { requiredCount: MIN_SEEN_COUNT_PER_CHAPTER })}
      </Text>
      {estimate.shortfalls.length < chapterCount && (
        <Text variant="caption" color="textMuted">
          {t('estimate.shortfalls', { chapterList })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  note: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
