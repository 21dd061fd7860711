import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ChoiceStatus } from './ChoiceButton';
import { QuestionChoice } from './QuestionChoice';
import type { Question } from '../../utils/content/bank';
import { isCorrectChoice } from '../../utils/study/answer';
import { LayoutTransition } from '../primitives/LayoutTransition';
import { useTranslation } from '../translation';

const CHOICE_LETTERS = 'ABCD';

/** Each `choiceIndex` is an index in the bank. */
type ChoiceListProps = {
  question: Question;
  choiceOrder: number[];
  choiceRole: 'button' | 'radio';
  getStatus: (choiceIndex: number) => ChoiceStatus;
  /** Without it the choices are disabled. */
  onChoose?: (choiceIndex: number) => void;
};

export function getGradedStatus(
  question: Question,
  choiceIndex: number,
  chosenIndex: number | null,
): ChoiceStatus {
  if (isCorrectChoice(question, choiceIndex)) return 'correct';
  return choiceIndex === chosenIndex ? 'wrong' : 'dimmed';
}

/** Leaves out the dimmed choices, which OtherChoices shows. */
export function ChoiceList({
  question,
  choiceOrder,
  choiceRole,
  getStatus,
  onChoose,
}: ChoiceListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LayoutTransition
      role={choiceRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={t('question.choices')}
      style={styles.list}
    >
      {choiceOrder.map(
        (choiceIndex, displayIndex) =>
          getStatus(choiceIndex) !== 'dimmed' && (
            <LayoutTransition key={displayIndex}>
              <QuestionChoice
                role={choiceRole}
                question={question}
                choiceIndex={choiceIndex}
                letter={CHOICE_LETTERS[displayIndex]}
                status={getStatus(choiceIndex)}
                onPress={onChoose && (() => onChoose(choiceIndex))}
              />
            </LayoutTransition>
          ),
      )}
    </LayoutTransition>
  );
}

const styles = StyleSheet.create({
  // The choices ease over the feedback that appears under them.
  list: { gap: 10, zIndex: 1 },
});
