import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNextStepText } from './useNextStepText';
import { countDaysBetween } from '../../utils/localDay';
import type { StudySnapshot } from '../../utils/study/studySource';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';

type WeakSpotDetailsProps = { questionId: string; snapshot: StudySnapshot };

/** Says why a question is weak, and what clears it. */
export function WeakSpotDetails({ questionId, snapshot }: WeakSpotDetailsProps): ReactElement {
  const { t } = useTranslation();
  const nextStepText = useNextStepText(questionId, snapshot);
  const { histories, reviewStates, today } = snapshot;
  const history = histories.get(questionId);
  const isStale = history?.remainingCorrectDayCount === 0;
  return (
    <View>
      <Text variant="captionStrong" color={isStale ? 'primary' : 'danger'}>
        {isStale
          ? t('weakSpots.stale', { dayCount: countDaysBetween(history.lastAnsweredDay, today) })
          : t('weakSpots.missCount', { count: reviewStates.get(questionId)?.timesWrong ?? 0 })}
      </Text>
      <Text variant="caption" color="textMuted">
        {nextStepText}
      </Text>
    </View>
  );
}
