import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getChoiceText } from '../../utils/content/bank';
import type { ResultItem } from '../../utils/exam/examResult';
import { useContentLanguage } from '../contentLanguage';
import { Chip } from '../primitives/Chip';
import { Text } from '../primitives/Text';
import { QuestionRow } from '../question/QuestionRow';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

type ResultItemRowProps = { item: ResultItem; onPress: (questionId: string) => void };

export function ResultItemRow({ item, onPress }: ResultItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { questionLanguage } = useContentLanguage();
  const { question, questionNumber, chosenIndex, isCorrect, isFlagged } = item;
  const tags = (
    <View style={styles.tags}>
      <Chip
        icon={isCorrect ? 'checkmark' : 'close'}
        label={t(isCorrect ? 'exam.correctItem' : 'exam.missedItem', { questionNumber })}
        background={isCorrect ? 'successMuted' : 'dangerMuted'}
        foreground={isCorrect ? 'success' : 'danger'}
      />
      {isFlagged && (
        <Chip
          icon="flag"
          label={t('exam.flagged')}
          background="accentMuted"
          foreground="accentText"
        />
      )}
    </View>
  );
  return (
    <QuestionRow question={question} tag={tags} onPress={onPress}>
      {!isCorrect && (
        <Text variant="caption" color="danger">
          {chosenIndex === null
            ? t('exam.leftBlank')
            : t('exam.yourAnswer', {
                text: getChoiceText(question[questionLanguage], chosenIndex),
              })}
        </Text>
      )}
      <Text variant="caption" color="success">
        {t('quiz.answer', {
          text: getChoiceText(question[questionLanguage], question.correctIndex),
        })}
      </Text>
    </QuestionRow>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
