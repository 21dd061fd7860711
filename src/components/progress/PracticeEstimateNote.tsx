import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  MIN_SEEN_COUNT_PER_CHAPTER,
  type PracticeEstimate,
} from '../../utils/progress/practiceEstimate';
import { SplitLine } from '../primitives/SplitLine';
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
        <SplitLine>
          <Text variant="caption" color="textMuted">
            {t('estimate.label')}
          </Text>
          <Text variant="bodyStrong">{t('estimate.range', estimate)}</Text>
        </SplitLine>
      </View>
    );
  }
  return (
    <View style={styles.note}>
      <Text variant="caption" color="textMuted">
        {t('estimate.requirement', { requiredCount: MIN_SEEN_COUNT_PER_CHAPTER })}
      </Text>
      {estimate.shortfalls.length < chapterCount && (
        <View accessible role="group">
          {estimate.shortfalls.map(({ chapter, remainingCount }) => (
            <SplitLine key={chapter.id}>
              <Text variant="caption">{chapter.title[language]}</Text>
              <Text variant="caption" color="textMuted">
                {t('estimate.shortfall', { remainingCount })}
              </Text>
            </SplitLine>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  note: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
