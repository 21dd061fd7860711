import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { ExamQuestion } from './ExamQuestion';
import { ExamTimer } from './ExamTimer';
import { ExamOverview } from '../../components/exam/ExamOverview';
import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { ConfirmActions } from '../../components/primitives/Dialog';
import { IconButton } from '../../components/primitives/IconButton';
import { usePressGuard } from '../../components/primitives/pressGuardContext';
import { Screen } from '../../components/primitives/Screen';
import { useTranslation } from '../../components/translation';
import { moveToExamItem, submitExam } from '../../state/actions/mockExam';
import { useScreenStore, useStores } from '../../state/storesContext';
import {
  getNextOverviewStep,
  resolveOverviewStep,
  type OverviewStep,
} from '../../utils/exam/examOverview';
import { getTimeLimitMs, listBlankIndexes } from '../../utils/exam/mockExam';
import type { ScreenProps } from '../navigation/routes';
import { ScreenHeader } from '../shared/ScreenHeader';

export function ExamScreen({ navigation }: ScreenProps<'Exam'>): ReactElement | null {
  const { t } = useTranslation();
  const stores = useStores();
  const { blockPresses } = usePressGuard();
  const exam = useScreenStore(stores.exam, (state) => state.exam);
  const isExpired = useScreenStore(
    stores.exam,
    (state) => state.exam !== null && state.elapsedMs >= getTimeLimitMs(state.exam.type),
  );
  const [overviewStep, setOverviewStep] = useState<OverviewStep | null>(null);
  // Set by "Answer now": Previous and Next then visit only these items.
  const [blankIndexes, setBlankIndexes] = useState<number[] | null>(null);

  const submitAndShowResult = useCallback(async () => {
    const result = await submitExam(stores);
    // A back gesture during the write has already closed this screen.
    if (result && navigation.isFocused()) navigation.replace('ExamResult', { result });
  }, [stores, navigation]);

  useEffect(() => {
    if (isExpired) void submitAndShowResult().then(blockPresses);
  }, [isExpired, submitAndShowResult, blockPresses]);

  useEffect(() => {
    if (!overviewStep) return;
    // Going back closes the grid, not the exam. A submission or a relock still removes the screen.
    return navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      setOverviewStep(null);
    });
  }, [navigation, overviewStep]);

  if (!exam) return null;
  const itemIndexes = blankIndexes ?? [...exam.items.keys()];
  const previousIndex = itemIndexes.filter((itemIndex) => itemIndex < exam.currentIndex).at(-1);
  const nextIndex = itemIndexes.find((itemIndex) => itemIndex > exam.currentIndex);
  // An expired exam stays on screen only if its automatic submission failed.
  const shouldOfferSubmit = nextIndex === undefined || isExpired;

  const requestSubmit = async (): Promise<void> => {
    const nextStep = isExpired ? null : getNextOverviewStep(exam, overviewStep);
    if (nextStep) {
      setOverviewStep(nextStep);
    } else {
      await submitAndShowResult();
    }
  };

  // The grid closes after the move, so that the previous question does not flash.
  const jumpToItem = async (itemIndex: number): Promise<void> => {
    await moveToExamItem(stores, itemIndex);
    setOverviewStep(null);
  };

  const selectGridItem = (itemIndex: number): Promise<void> => {
    setBlankIndexes(null);
    return jumpToItem(itemIndex);
  };

  const answerBlanks = (): Promise<void> => {
    const indexes = listBlankIndexes(exam);
    setBlankIndexes(indexes);
    return jumpToItem(Math.min(...indexes));
  };

  const header = (
    <ScreenHeader
      backStyle={overviewStep ? 'back' : 'close'}
      trailing={
        overviewStep ? undefined : (
          <IconButton
            icon="grid-outline"
            color="primary"
            size={23}
            label={t('exam.overview')}
            onPress={() => setOverviewStep('browse')}
          />
        )
      }
    >
      <ExamTimer />
    </ScreenHeader>
  );

  if (overviewStep) {
    const step = resolveOverviewStep(exam, overviewStep);
    const actions =
      step === 'confirmBlanks' ? (
        <ButtonRow>
          <Button variant="secondary" label={t('exam.submitAnyway')} onPress={requestSubmit} />
          <Button label={t('exam.answerBlanks')} onPress={answerBlanks} />
        </ButtonRow>
      ) : (
        <ConfirmActions
          cancelLabel={t('exam.keepGoing')}
          confirmLabel={t('exam.submitExam')}
          onCancel={() => setOverviewStep(null)}
          onConfirm={requestSubmit}
        />
      );
    return (
      <Screen isScrollable={false} header={header} footer={actions}>
        <ExamOverview exam={exam} step={step} onSelect={selectGridItem} />
      </Screen>
    );
  }

  const footer = (
    <ButtonRow hasShortLabels>
      <Button
        variant="secondary"
        label={t('exam.back')}
        isDisabled={previousIndex === undefined}
        onPress={() => moveToExamItem(stores, previousIndex ?? exam.currentIndex)}
      />
      {shouldOfferSubmit ? (
        <Button label={t('exam.submit')} onPress={requestSubmit} />
      ) : (
        <Button
          label={blankIndexes ? t('exam.nextBlank') : t('common.next')}
          onPress={() => moveToExamItem(stores, nextIndex)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen pageIndex={exam.currentIndex} header={header} footer={footer}>
      <ExamQuestion exam={exam} isExpired={isExpired} />
    </Screen>
  );
}
