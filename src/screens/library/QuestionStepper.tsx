import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';

type QuestionStepperProps = {
  previousId?: string;
  nextId?: string;
  onSelect: (questionId: string) => void;
};

export function QuestionStepper({
  previousId,
  nextId,
  onSelect,
}: QuestionStepperProps): ReactElement {
  const { t } = useTranslation();
  const renderButton = (label: string, questionId: string | undefined): ReactElement => (
    <View style={styles.cell}>
      <Button
        variant="secondary"
        label={label}
        isDisabled={!questionId}
        onPress={() => questionId && onSelect(questionId)}
      />
    </View>
  );
  return (
    <View style={styles.row}>
      {renderButton(t('questionList.previous'), previousId)}
      {renderButton(t('questionList.next'), nextId)}
    </View>
  );
}

// Unlike a ButtonRow, this never stacks: both labels fit at the largest text size.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '40%' },
});
