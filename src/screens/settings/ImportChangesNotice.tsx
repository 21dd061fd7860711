import type { ReactElement } from 'react';

import { Notice } from '../../components/primitives/Notice';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { useSettings } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import { parseLocalDay, type LocalDay } from '../../utils/localDay';
import { isSetFinished } from '../../utils/study/studySet';

type ImportChangesNoticeProps = { backupExamDate: LocalDay | null };

/** Names what an import changes or discards beyond the counted rows. */
export function ImportChangesNotice({
  backupExamDate,
}: ImportChangesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const stores = useStores();
  const { examDate } = useSettings();
  const studySet = useScreenStore(stores.studySet, (state) => state.studySet);
  const exam = useScreenStore(stores.exam, (state) => state.exam);

  function describeExamDateChange(): string {
    const [currentDate, backupDate] = [examDate, backupExamDate].map(
      (localDay) => localDay && formatDate(parseLocalDay(localDay), 'yearMonthDay'),
    );
    if (!currentDate) return t('backup.changes.examDateSet', { backupDate });
    if (!backupDate) return t('backup.changes.examDateRemoved', { currentDate });
    return t('backup.changes.examDateChanged', { currentDate, backupDate });
  }

  const changes = [
    examDate !== backupExamDate && describeExamDateChange(),
    studySet && !isSetFinished(studySet) && t('backup.changes.unfinishedSet'),
    exam && t('backup.changes.unfinishedExam'),
  ].filter(Boolean);
  if (changes.length === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title={t('backup.changes.title')}
      message={changes.join('\n')}
    />
  );
}
