import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { ChoiceList } from '../../components/question/ChoiceList';
import { QuestionCounter } from '../../components/question/QuestionCounter';
import { QuestionStem } from '../../components/question/QuestionStem';
import { useTheme } from '../../components/theme/theme';
import { useTranslation } from '../../components/translation';
import { updateExamItem } from '../../state/actions/mockExam';
import { useCurrentExamQuestion } from '../../state/examHooks';
import { useStores } from '../../state/storesContext';
import type { MockExam } from '../../utils/exam/mockExam';
import { QuestionToolbar } from '../shared/QuestionToolbar';

type ExamQuestionProps = { exam: MockExam; isExpired: boolean };

export function ExamQuestion({
  exam: { items, currentIndex },
  isExpired,
}: ExamQuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const stores = useStores();
  const question = useCurrentExamQuestion();
  const item = items[currentIndex];
  if (!item || !question) return null;
  return (
    <>
      <QuestionToolbar>
        <QuestionCounter
          index={currentIndex}
          totalCount={items.length}
          color="primary"
          height={8}
        />
      </QuestionToolbar>
      <View style={styles.stem}>
        <QuestionStem question={question} variant={isCompact ? 'heading' : 'title'} />
      </View>
      <ChoiceList
        key={currentIndex}
        question={question}
        choiceOrder={item.choiceOrder}
        choiceRole="radio"
        getStatus={(choiceIndex) => (choiceIndex === item.chosenIndex ? 'selected' : 'idle')}
        onChoose={
          isExpired
            ? undefined
            : (chosenIndex) => updateExamItem(stores, currentIndex, { chosenIndex })
        }
      />
      <View>
        <Button
          variant="plain"
          icon={item.isFlagged ? 'flag' : 'flag-outline'}
          label={item.isFlagged ? t('exam.unflag') : t('exam.flag')}
          onPress={() => updateExamItem(stores, currentIndex, { isFlagged: !item.isFlagged })}
        />
      </View>
    </>
  );
}

// The stem takes the spare height, so that the choices stay next to the footer, as in Quiz.
const styles = StyleSheet.create({ stem: { flexGrow: 1, justifyContent: 'center' } });
