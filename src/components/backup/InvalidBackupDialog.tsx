import type { ReactElement } from 'react';

import { MAX_BACKUP_MEGABYTES, type BackupError } from '../../utils/backup/backupFile';
import { Button } from '../primitives/Button';
import { Dialog } from '../primitives/Dialog';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';

/** The top-level keys of a backup that have a label. */
const LABELED_KEYS = [
  'answerLog',
  'reviewStates',
  'memos',
  'bookmarks',
  'examResults',
  'examDate',
  'streak',
] as const;

type InvalidBackupDialogProps = { error: BackupError; onClose: () => void };

export function InvalidBackupDialog({ error, onClose }: InvalidBackupDialogProps): ReactElement {
  const { t } = useTranslation();

  function describeInvalidValue(path: string): string {
    const labelKey = LABELED_KEYS.find((key) => key === path.split('.')[0]) ?? 'other';
    return t('backup.errors.invalidValue', { part: t(`backup.parts.${labelKey}`) });
  }

  return (
    <Dialog
      title={t('backup.invalidTitle')}
      onDismiss={onClose}
      actions={<Button label={t('common.close')} onPress={onClose} />}
    >
      <Text>
        {error.cause === 'invalidValue'
          ? describeInvalidValue(error.path)
          : t(`backup.errors.${error.cause}`, { maxMegabytes: MAX_BACKUP_MEGABYTES })}
      </Text>
      <Text color="textMuted">{t('backup.unchanged')}</Text>
    </Dialog>
  );
}
