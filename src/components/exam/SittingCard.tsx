import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { isTimedOut } from '../../utils/exam/examResult';
import type { ExamResult } from '../../utils/exam/mockExam';
import { RowCard } from '../primitives/Card';
import type { IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';

type SittingCardProps = { result: ExamResult; isRetake: boolean };

type Note = { icon: IconName; title: string; description: string };

/** Says what qualifies the score: how new the questions were, and whether time ran out. */
export function SittingCard({ result, isRetake }: SittingCardProps): ReactElement | null {
  const { t } = useTranslation();
  const notes = [describeTimeout(result, t), describeSitting(result, isRetake, t)].filter(
    (note) => note !== null,
  );
  if (notes.length === 0) return null;
  return (
    <RowCard>
      {notes.map(({ icon, title, description }) => (
        <ListRow key={icon} accessible leading={<IconTile icon={icon} />}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </ListRow>
      ))}
    </RowCard>
  );
}

function describeTimeout(result: ExamResult, t: TFunction): Note | null {
  if (!isTimedOut(result)) return null;
  const count = result.items.filter((item) => item.chosenIndex === null).length;
  return {
    icon: 'timer-outline',
    title: t('exam.timedOut'),
    description: count > 0 ? t('exam.timedOutBlanks', { count }) : t('exam.timedOutComplete'),
  };
}

function describeSitting(
  { paperId, practicedCount: count, items }: ExamResult,
  isRetake: boolean,
  t: TFunction,
): Note | null {
  if (isRetake) {
    return { icon: 'repeat', title: t('exam.retake'), description: t('exam.retakeDescription') };
  }
  if (count === null) return null;
  if (!paperId) {
    return {
      icon: 'albums-outline',
      title: t('exam.practiced', { practicedCount: count, totalCount: items.length }),
      description: count > 0 ? t('exam.practicedDescription') : t('exam.allNewDescription'),
    };
  }
  return {
    icon: 'mail-open-outline',
    title: count > 0 ? t('exam.restarted') : t('exam.firstSitting'),
    description:
      count > 0 ? t('exam.restartedDescription', { count }) : t('exam.allNewDescription'),
  };
}
