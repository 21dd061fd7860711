import { useState, type ReactElement } from 'react';

import { ImportChangesNotice } from './ImportChangesNotice';
import { ComparisonTable } from '../../components/primitives/ComparisonTable';
import { DestructiveDialog } from '../../components/primitives/DestructiveDialog';
import { TaskProgress } from '../../components/primitives/TaskProgress';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { importBackup } from '../../state/actions/backup';
import { useAnswerCount, useFullBank } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import type { Backup } from '../../utils/backup/backupSchema';
import { indexById } from '../../utils/content/bank';
import type { ReviewState } from '../../utils/study/reviewState';

type ImportDialogProps = { backup: Backup; onClose: () => void };

export function ImportDialog({ backup, onClose }: ImportDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const stores = useStores();
  const answerCount = useAnswerCount();
  const practiceQuestionsById = indexById(useFullBank().questions);
  const reviewStates = useScreenStore(stores.progress, (state) => state.reviewStates);
  const memoCount = useScreenStore(stores.memos, (state) => state.memos.size);
  const bookmarkCount = useScreenStore(stores.bookmarks, (state) => state.bookmarks.size);
  const examCount = useScreenStore(stores.exam, (state) => state.results.length);
  const [progressRatio, setProgressRatio] = useState<number | null>(null);

  function countSeenQuestions(states: ReviewState[]): number {
    return states.filter(({ questionId }) => practiceQuestionsById.has(questionId)).length;
  }

  async function replaceData(): Promise<void> {
    setProgressRatio(0);
    await importBackup(stores, backup, setProgressRatio);
    onClose();
  }

  const isImporting = progressRatio !== null;
  return (
    <DestructiveDialog
      title={isImporting ? t('backup.importing') : t('backup.replaceTitle')}
      isBusy={isImporting}
      confirmLabel={t('backup.replace')}
      onCancel={onClose}
      onConfirm={replaceData}
    >
      {isImporting ? (
        <TaskProgress label={t('backup.importing')} ratio={progressRatio} />
      ) : (
        <>
          <Text>
            {t('backup.savedAt', { date: formatDate(new Date(backup.createdAt), 'dateTime') })}
          </Text>
          <ImportChangesNotice backupExamDate={backup.examDate} />
          <ComparisonTable
            columnTitles={[t('backup.currentColumn'), t('backup.backupColumn')]}
            rows={[
              { label: t('backup.answers'), values: [answerCount, backup.answerLog.length] },
              {
                label: t('backup.seen'),
                values: [
                  countSeenQuestions([...reviewStates.values()]),
                  countSeenQuestions(backup.reviewStates),
                ],
              },
              { label: t('backup.memos'), values: [memoCount, backup.memos.length] },
              { label: t('bookmarks.title'), values: [bookmarkCount, backup.bookmarks.length] },
              { label: t('backup.exams'), values: [examCount, backup.examResults.length] },
            ]}
          />
          <Text variant="caption" color="textMuted">
            {t('backup.replaceWarning')}
          </Text>
        </>
      )}
    </DestructiveDialog>
  );
}
