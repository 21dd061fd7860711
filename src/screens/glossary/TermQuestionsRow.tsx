import type { ReactElement } from 'react';

import { IconTile } from '../../components/primitives/IconTile';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useStudySnapshot } from '../../state/hooks';
import type { Question } from '../../utils/content/bank';
import { countMastery, MASTERY_STATUSES } from '../../utils/study/mastery';

type TermQuestionsRowProps = { questions: Question[]; onPress: () => void };

export function TermQuestionsRow({ questions, onPress }: TermQuestionsRowProps): ReactElement {
  const { t } = useTranslation();
  const counts = countMastery(questions, useStudySnapshot());
  const summary = MASTERY_STATUSES.filter((status) => counts[`${status}Count`] > 0)
    .map((status) => t(`mastery.legend.${status}`, counts))
    .join(t('term.separator'));
  return (
    <ListRow
      hasChevron
      leading={
        <IconTile icon="help-circle-outline" background="primaryMuted" foreground="primary" />
      }
      onPress={onPress}
    >
      <Text variant="bodyStrong">{t('term.questionCount', { count: questions.length })}</Text>
      <Text variant="caption" color="textMuted">
        {summary}
      </Text>
    </ListRow>
  );
}
