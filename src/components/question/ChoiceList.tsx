import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceButton, type ChoiceStatus } from './ChoiceButton';
import { getChoiceText, type Question } from '../../utils/content/bank';
import { useContentLanguage } from '../contentLanguage';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';

const LETTERS = 'ABCD';

/** Each `choiceIndex` is an index in the bank. */
type ChoiceListProps = {
  question: Question;
  choiceOrder: number[];
  choiceRole: 'button' | 'radio';
  getStatus: (choiceIndex: number) => ChoiceStatus;
  /** Without it the choices are disabled. */
  onChoose?: (choiceIndex: number) => void;
};

export function ChoiceList({
  question,
  choiceOrder,
  choiceRole,
  getStatus,
  onChoose,
}: ChoiceListProps): ReactElement {
  const { t } = useTranslation();
  const { questionLanguage } = useContentLanguage();
  return (
    <View
      role={choiceRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={t('question.choices')}
      style={styles.list}
    >
      {choiceOrder.map((choiceIndex, displayIndex) => (
        <ChoiceButton
          key={displayIndex}
          role={choiceRole}
          letter={LETTERS[displayIndex]}
          text={getChoiceText(question[questionLanguage], choiceIndex)}
          status={getStatus(choiceIndex)}
          onPress={onChoose && (() => onChoose(choiceIndex))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
