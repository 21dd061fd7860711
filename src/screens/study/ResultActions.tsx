import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { useTranslation } from '../../components/translation';
import { getMissedIds, type StudySet } from '../../utils/study/studySet';
import { useStackNavigation } from '../navigation/routes';
import { useStudyNavigation } from '../shared/useStudyNavigation';

type ResultActionsProps = { studySet: StudySet; isHomePrimary: boolean };

export function ResultActions({ studySet, isHomePrimary }: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const { startQuiz } = useStudyNavigation();
  const navigation = useStackNavigation();
  const missedIds = getMissedIds(studySet);
  const canRetry = missedIds.length > 0;
  const homeVariant = canRetry ? 'secondary' : 'plain';

  return (
    <ButtonRow>
      {canRetry && (
        <Button
          variant="secondary"
          label={t('result.retryMissed')}
          onPress={() => startQuiz(studySet.source, missedIds)}
        />
      )}
      <Button
        variant={isHomePrimary ? 'primary' : homeVariant}
        label={t('common.home')}
        onPress={navigation.popToTop}
      />
    </ButtonRow>
  );
}
