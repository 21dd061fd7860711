import type { ReactElement } from 'react';

import { useResultStepButton } from './useResultStepButton';
import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { useTranslation } from '../../components/translation';
import { useFullBank } from '../../state/hooks';
import { getResultStep } from '../../utils/study/resultStep';
import { getMissedIds, type StudySet } from '../../utils/study/studySet';
import type { StudySnapshot } from '../../utils/study/studySource';
import { useStackNavigation } from '../navigation/routes';
import { useStudyNavigation } from '../shared/useStudyNavigation';

type ResultActionsProps = { studySet: StudySet; snapshot: StudySnapshot };

export function ResultActions({ studySet, snapshot }: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const { startQuiz } = useStudyNavigation();
  const navigation = useStackNavigation();
  const stepButton = useResultStepButton(getResultStep(studySet, snapshot, useFullBank()));
  const missedIds = getMissedIds(studySet);
  const canRetry = missedIds.length > 0;

  return (
    <>
      <Button {...stepButton} />
      <ButtonRow>
        {canRetry && (
          <Button
            variant="secondary"
            label={t('result.retryMissed')}
            onPress={() => startQuiz(studySet.source, missedIds)}
          />
        )}
        <Button
          variant={canRetry ? 'secondary' : 'plain'}
          label={t('common.home')}
          onPress={navigation.popToTop}
        />
      </ButtonRow>
    </>
  );
}
