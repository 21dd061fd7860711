import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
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
    <Button
      variant="secondary"
      label={label}
      isDisabled={!questionId}
      onPress={() => questionId && onSelect(questionId)}
    />
  );
  return (
    <ButtonRow hasShortLabels>
      {renderButton(t('questionList.previous'), previousId)}
      {renderButton(t('questionList.next'), nextId)}
    </ButtonRow>
  );
}
