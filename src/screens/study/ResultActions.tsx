import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { useTranslation } from '../../components/translation';
import { getMissedIds, type StudySet } from '../../utils/study/studySet';
import {
  countRemainingQuestions,
  findNextChapterId,
  type StudySnapshot,
  type StudySource,
} from '../../utils/study/studySource';
import { useStackNavigation } from '../navigation/routes';
import { useStudyNavigation } from '../shared/useStudyNavigation';

type ResultActionsProps = { studySet: StudySet; snapshot: StudySnapshot };

/** `remainingCount` is what the finished set's own source has left. */
type NextSet = { source: StudySource; remainingCount: number };

export function ResultActions({ studySet, snapshot }: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const { startQuiz } = useStudyNavigation();
  const navigation = useStackNavigation();
  const canRetry = getMissedIds(studySet).length > 0;
  const nextSet = findNextSet(studySet.source, snapshot);

  function getNextSetLabel({ remainingCount }: NextSet): string {
    if (remainingCount === 0) return t('chapter.startNew');
    // Beside "Retry missed" there is no room for the count.
    return canRetry ? t('result.continue') : t('result.continueWithCount', { remainingCount });
  }

  return (
    <>
      {(canRetry || nextSet) && (
        <ButtonRow>
          {canRetry && (
            <Button
              label={t('result.retryMissed')}
              onPress={() => startQuiz(studySet.source, getMissedIds(studySet))}
            />
          )}
          {nextSet && (
            <Button
              variant={canRetry ? 'secondary' : 'primary'}
              label={getNextSetLabel(nextSet)}
              onPress={() => startQuiz(nextSet.source)}
            />
          )}
        </ButtonRow>
      )}
      <Button
        variant={canRetry || nextSet ? 'plain' : 'primary'}
        label={t('common.home')}
        onPress={navigation.popToTop}
      />
    </>
  );
}

/** More of the same source; once the reviews or a chapter are done, the next new questions. */
function findNextSet(source: StudySource, snapshot: StudySnapshot): NextSet | undefined {
  const remainingCount = countRemainingQuestions(source, snapshot);
  if (remainingCount > 0) return { source, remainingCount };
  if (source.type !== 'review' && source.type !== 'new') return undefined;
  const chapterId = findNextChapterId(snapshot);
  return chapterId === undefined
    ? undefined
    : { source: { type: 'new', chapterId }, remainingCount };
}
