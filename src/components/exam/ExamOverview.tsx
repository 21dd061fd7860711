import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExamGrid } from './ExamGrid';
import { getOverviewIndex, type OverviewStep } from '../../utils/exam/examOverview';
import { countBlankItems, type MockExam } from '../../utils/exam/mockExam';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';
import { useAnnouncement } from '../useAnnouncement';

type ExamOverviewProps = {
  exam: MockExam;
  step: OverviewStep;
  onSelect: (itemIndex: number) => void;
};

/** The heading does not scroll, so its size is capped to leave room for the grid. */
const MAX_FONT_SCALE = 1.4;

export function ExamOverview({ exam, step, onSelect }: ExamOverviewProps): ReactElement {
  const { t } = useTranslation();
  const blankCount = countBlankItems(exam);
  const answeredCount = exam.items.length - blankCount;
  const flaggedCount = exam.items.filter((item) => item.isFlagged).length;
  const title = {
    browse: t('exam.overview'),
    confirmFlags: t('exam.flagsTitle', { count: flaggedCount }),
    confirmBlanks: t('exam.blanksTitle', { count: blankCount }),
  }[step];
  useAnnouncement(title);
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {step === 'confirmBlanks'
            ? t('exam.blanksMessage')
            : t('exam.overviewSummary', { answeredCount, blankCount, flaggedCount })}
        </Text>
      </View>
      <ExamGrid
        key={step}
        exam={exam}
        initialIndex={getOverviewIndex(exam, step)}
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
