import type { ReactElement } from 'react';

import { RowCard } from '../../components/primitives/Card';
import { IconRow } from '../../components/primitives/IconRow';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { PAPER_IDS } from '../../utils/content/bank';
import { EXAM_FORMATS } from '../../utils/exam/mockExam';

export function LockedExams(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('unlock.examsTitle')} />
      <RowCard>
        {PAPER_IDS.map((paperId) => (
          <IconRow key={paperId} icon="document-text-outline" title={t('exam.paper', { paperId })}>
            <Text variant="caption" color="textMuted">
              {t('unlock.paperCaption', EXAM_FORMATS.full)}
            </Text>
          </IconRow>
        ))}
        <IconRow icon="timer-outline" title={t('exam.types.full')}>
          <Text variant="caption" color="textMuted">
            {t('unlock.fullExamCaption', EXAM_FORMATS.full)}
          </Text>
        </IconRow>
      </RowCard>
    </>
  );
}
