import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { useTranslation } from '../../components/translation';
import { getMissedIds, type StudySet } from '../../utils/study/studySet';
import { useStackNavigation } from '../navigation/routes';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function ResultActions({ studySet }: { studySet: StudySet }): ReactElement {
  const { t } = useTranslation();
  const { startQuiz } = useStudyNavigation();
  const navigation = useStackNavigation();
  const missedIds = getMissedIds(studySet);
  const canRetry = missedIds.length > 0;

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
        variant={canRetry ? 'secondary' : 'plain'}
        label={t('common.home')}
        onPress={navigation.popToTop}
      />
    </ButtonRow>
  );
}
