import { useState, type ReactElement } from 'react';

import { ConfirmActions, Dialog } from '../../components/primitives/Dialog';
import { TaskProgress } from '../../components/primitives/TaskProgress';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import type { RecoverDatabase } from '../../state/useStartup';
import type { Backup } from '../../utils/backup/backupSchema';
import { useAsyncAction } from '../shared/useAsyncAction';

type RecoveryDialogProps = {
  /** Null to start over with no data. */
  backup: Backup | null;
  onRecover: RecoverDatabase;
  onClose: () => void;
};

export function RecoveryDialog({ backup, onRecover, onClose }: RecoveryDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [progressRatio, setProgressRatio] = useState(0);
  const [runRecovery, isRecovering] = useAsyncAction(() => onRecover(backup, setProgressRatio));

  if (backup && isRecovering) {
    return (
      <Dialog title={t('backup.importing')}>
        <TaskProgress label={t('backup.importing')} ratio={progressRatio} />
      </Dialog>
    );
  }
  const mode = backup ? 'load' : 'startOver';
  return (
    <Dialog
      title={t(`recovery.${mode}Title`)}
      onDismiss={onClose}
      actions={
        <ConfirmActions
          confirmLabel={t(`recovery.${mode}Confirm`)}
          onConfirm={runRecovery}
          onCancel={onClose}
        />
      }
    >
      {backup && (
        <Text variant="bodyStrong">
          {t('backup.savedAt', { date: formatDate(new Date(backup.createdAt), 'dateTime') })}
        </Text>
      )}
      <Text>{t(`recovery.${mode}Message`)}</Text>
      <Text color="textMuted">{t('recovery.note')}</Text>
    </Dialog>
  );
}
