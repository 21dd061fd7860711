import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { startRetrySet, startStudySet } from '../../state/actions/studySet';
import { useStores } from '../../state/storesContext';
import { getMissedIds, type StudySet } from '../../utils/studySet';
import { countRemainingQuestions, type StudySnapshot } from '../../utils/studySource';
import { useStackNavigation } from '../navigation/routes';

type ResultActionsProps = { studySet: StudySet; snapshot: StudySnapshot };

export function ResultActions({ studySet, snapshot }: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const navigation = useStackNavigation();
  const canRetry = getMissedIds(studySet).length > 0;
  const remainingCount = countRemainingQuestions(studySet.source, snapshot);
  const canContinue = remainingCount > 0;

  function openQuiz(isStarted: boolean): void {
    // After a double tap, the first call has already replaced this screen.
    if (isStarted && navigation.isFocused()) navigation.replace('Quiz');
  }

  return (
    <>
      {(canRetry || canContinue) && (
        <ButtonRow>
          {canRetry && (
            <Button
              label={t('result.retryMissed')}
              onPress={() => startRetrySet(stores, studySet).then(openQuiz)}
            />
          )}
          {canContinue && (
            <Button
              variant={canRetry ? 'secondary' : 'primary'}
              label={
                canRetry ? t('result.continue') : t('result.continueWithCount', { remainingCount })
              }
              onPress={() => startStudySet(stores, studySet.source).then(openQuiz)}
            />
          )}
        </ButtonRow>
      )}
      <Button
        variant={canRetry || canContinue ? 'plain' : 'primary'}
        label={t('common.home')}
        onPress={navigation.popToTop}
      />
    </>
  );
}
