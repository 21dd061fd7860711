import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { QuizQuestion } from './QuizQuestion';
import { Button, BUTTON_HEIGHT } from '../../components/primitives/Button';
import { Screen } from '../../components/primitives/Screen';
import { QuestionCounter } from '../../components/question/QuestionCounter';
import { useTranslation } from '../../components/translation';
import { closeFeedback, recordAnswer } from '../../state/actions/studySet';
import { useUnlockedBank } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import {
  findQueuedQuestion,
  getCurrentIndex,
  getQueue,
  isQueueAnswered,
} from '../../utils/study/studySet';
import type { ScreenProps } from '../navigation/routes';
import { BookmarkButton } from '../shared/BookmarkButton';
import { ScreenHeader } from '../shared/ScreenHeader';

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>): ReactElement | null {
  const { t } = useTranslation();
  const stores = useStores();
  const bank = useUnlockedBank();
  const studySet = useScreenStore(stores.studySet, (state) => state.studySet);
  if (!studySet) return null;

  const queueIndex = getCurrentIndex(studySet);
  const question = findQueuedQuestion(studySet, queueIndex, bank);
  const answer = studySet.answers[queueIndex];
  if (!question) return null;

  const showNext = async (): Promise<void> => {
    // Blurs the memo field, which saves it.
    Keyboard.dismiss();
    if (isQueueAnswered(studySet)) {
      navigation.replace('Result', { studySet });
    } else {
      await closeFeedback(stores, studySet);
    }
  };

  const header = (
    <ScreenHeader backStyle="close" trailing={<BookmarkButton questionId={question.id} />}>
      <QuestionCounter
        index={queueIndex}
        totalCount={getQueue(studySet).length}
        color="accent"
        height={12}
      />
    </ScreenHeader>
  );

  const footer = (
    <View style={styles.footer}>
      {answer ? (
        <Button label={t('common.next')} onPress={showNext} />
      ) : (
        <Button
          variant="plain"
          label={t('quiz.dontKnow')}
          onPress={() => recordAnswer(stores, queueIndex, null)}
        />
      )}
    </View>
  );

  return (
    <Screen
      // A question and its feedback each start at the top.
      pageIndex={queueIndex + studySet.answers.length}
      header={header}
      footer={footer}
    >
      <QuizQuestion
        key={queueIndex}
        question={question}
        choiceOrder={studySet.choiceOrder}
        answer={answer}
        isFirstPass={queueIndex < studySet.questionIds.length}
        onChoose={(chosenIndex) => recordAnswer(stores, queueIndex, chosenIndex)}
      />
    </Screen>
  );
}

// Both buttons have one height, so that an answer does not resize the viewport.
const styles = StyleSheet.create({ footer: { minHeight: BUTTON_HEIGHT } });
