import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import type { MockExam } from '../../utils/exam/mockExam';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createStylesHook } from '../theme/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type ExamGridProps = {
  exam: MockExam;
  /** The item whose row is centered when the grid opens. */
  initialIndex: number;
  onSelect: (itemIndex: number) => void;
};

const COLUMN_COUNT = 5;
const ROW_HEIGHT = MIN_TARGET_SIZE + spacing.sm;

export function ExamGrid({ exam, initialIndex, onSelect }: ExamGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  function centerInitialRow({ nativeEvent }: LayoutChangeEvent): void {
    const rowCenter = (Math.floor(initialIndex / COLUMN_COUNT) + 0.5) * ROW_HEIGHT;
    const y = Math.max(0, rowCenter - nativeEvent.layout.height / 2);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.grid} onLayout={centerInitialRow}>
      {exam.items.map(({ questionId, chosenIndex, isFlagged }, itemIndex) => {
        const isAnswered = chosenIndex !== null;
        const questionNumber = itemIndex + 1;
        const label = t(isAnswered ? 'exam.answeredCell' : 'exam.blankCell', { questionNumber });
        return (
          <Touchable
            key={questionId}
            aria-label={isFlagged ? t('exam.flaggedCell', { label }) : label}
            onPress={() => onSelect(itemIndex)}
            style={[
              styles.cell,
              isAnswered && styles.answered,
              itemIndex === exam.currentIndex && styles.current,
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isAnswered ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.4}
            >
              {questionNumber}
            </Text>
            {isFlagged && (
              <View style={styles.flag}>
                <Icon name="flag" color="onAccent" size={11} />
              </View>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: `${100 / COLUMN_COUNT - 2}%`,
    height: MIN_TARGET_SIZE,
    borderRadius: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  answered: { borderColor: colors.primary, backgroundColor: colors.primary },
  current: { borderWidth: 3, borderColor: colors.accent },
  flag: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: spacing.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.accent,
  },
}));
