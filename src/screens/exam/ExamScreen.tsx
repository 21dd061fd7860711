import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ExamDialog, getNextDialogStep, type ExamDialogStep } from './ExamDialog';
import { ExamTimer } from './ExamTimer';
import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { DoubleTapGuard } from '../../components/primitives/DoubleTapGuard';
import { IconButton } from '../../components/primitives/IconButton';
import { Screen } from '../../components/primitives/Screen';
import { ChoiceList } from '../../components/question/ChoiceList';
import { QuestionCounter } from '../../components/question/QuestionCounter';
import { QuestionStem } from '../../components/question/QuestionStem';
import { useTranslation } from '../../components/translation';
import { moveToExamItem, submitExam, updateExamItem } from '../../state/actions/mockExam';
import { useUnlockedBank } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import { getTimeLimitMs } from '../../utils/exam/mockExam';
import type { ScreenProps } from '../navigation/routes';
import { ScreenHeader } from '../shared/ScreenHeader';

export function ExamScreen({ navigation }: ScreenProps<'Exam'>): ReactElement | null {
  const { t, language } = useTranslation();
  const stores = useStores();
  const bank = useUnlockedBank();
  const exam = useScreenStore(stores.exam, (state) => state.exam);
  const isExpired = useScreenStore(
    stores.exam,
    (state) => state.exam !== null && state.elapsedMs >= getTimeLimitMs(state.exam.type),
  );
  const [dialogStep, setDialogStep] = useState<ExamDialogStep | null>(null);

  const submitAndShowResult = useCallback(async () => {
    const result = await submitExam(stores);
    if (result && navigation.isFocused()) navigation.replace('ExamResult', { result });
  }, [stores, navigation]);

  useEffect(() => {
    if (isExpired) void submitAndShowResult();
  }, [isExpired, submitAndShowResult]);

  if (!exam) return null;
  const { currentIndex } = exam;
  const item = exam.items[currentIndex];
  const question = item && bank.questionsById.get(item.questionId);
  if (!question) return null;

  // An expired exam stays on screen only if its automatic submission failed.
  const shouldOfferSubmit = currentIndex === exam.items.length - 1 || isExpired;

  const requestSubmit = (): void => {
    const nextStep = isExpired ? null : getNextDialogStep(exam, dialogStep);
    setDialogStep(nextStep);
    if (nextStep === null) void submitAndShowResult();
  };

  const jumpToItem = (itemIndex: number): void => {
    setDialogStep(null);
    void moveToExamItem(stores, itemIndex);
  };

  const header = (
    <ScreenHeader
      backStyle="close"
      trailing={
        <IconButton
          icon="grid-outline"
          color="primary"
          size={23}
          label={t('exam.overview')}
          onPress={() => setDialogStep('overview')}
        />
      }
    >
      <ExamTimer />
    </ScreenHeader>
  );

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('exam.back')}
        isDisabled={currentIndex === 0}
        onPress={() => jumpToItem(currentIndex - 1)}
      />
      {shouldOfferSubmit ? (
        <Button label={t('exam.submit')} onPress={requestSubmit} />
      ) : (
        <Button label={t('common.next')} onPress={() => jumpToItem(currentIndex + 1)} />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      pageIndex={currentIndex}
      header={header}
      footer={footer}
      overlay={shouldOfferSubmit && <DoubleTapGuard />}
    >
      <QuestionCounter
        index={currentIndex}
        totalCount={exam.items.length}
        color="primary"
        height={8}
      />
      <QuestionStem stem={question[language].stem} />
      <ChoiceList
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
      {dialogStep && (
        <ExamDialog
          exam={exam}
          step={dialogStep}
          onJump={jumpToItem}
          onSubmit={requestSubmit}
          onDismiss={() => setDialogStep(null)}
        />
      )}
    </Screen>
  );
}
