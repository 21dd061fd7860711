import { useState, type ReactElement } from 'react';

import { ImportDialog } from './ImportDialog';
import { Button } from '../../components/primitives/Button';
import { Dialog } from '../../components/primitives/Dialog';
import { IconRow } from '../../components/primitives/IconRow';
import { Spinner } from '../../components/primitives/Spinner';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { pickBackup } from '../../state/actions/backup';
import { useStores } from '../../state/storesContext';
import { MAX_BACKUP_MEGABYTES, type ParseResult } from '../../utils/backup/backupFile';
import { useAsyncAction } from '../shared/useAsyncAction';

export function LoadBackupRow(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [parseResult, setParseResult] = useState<ParseResult | null>(null);
  const [pickFile, isReading] = useAsyncAction(() => pickBackup(stores).then(setParseResult));
  const closeDialog = (): void => setParseResult(null);
  return (
    <>
      <IconRow
        icon="download-outline"
        title={t('backup.load')}
        trailing={isReading && <Spinner />}
        onPress={pickFile}
      />
      {parseResult?.status === 'valid' && (
        <ImportDialog backup={parseResult.backup} onClose={closeDialog} />
      )}
      {parseResult?.status === 'invalid' && (
        <Dialog
          title={t('backup.invalidTitle')}
          onDismiss={closeDialog}
          actions={<Button label={t('common.close')} onPress={closeDialog} />}
        >
          <Text>
            {parseResult.cause === 'invalidValue'
              ? t('backup.errors.invalidValue', { path: parseResult.path })
              : t(`backup.errors.${parseResult.cause}`, { maxMegabytes: MAX_BACKUP_MEGABYTES })}
          </Text>
          <Text color="textMuted">{t('backup.unchanged')}</Text>
        </Dialog>
      )}
    </>
  );
}
