import { useState, type ReactElement } from 'react';

import { ImportDialog } from './ImportDialog';
import { InvalidBackupDialog } from '../../components/backup/InvalidBackupDialog';
import { IconRow } from '../../components/primitives/IconRow';
import { Spinner } from '../../components/primitives/Spinner';
import { useTranslation } from '../../components/translation';
import { pickBackup } from '../../state/actions/backup';
import { useStores } from '../../state/storesContext';
import type { ParseResult } from '../../utils/backup/backupFile';
import { useAsyncAction } from '../shared/useAsyncAction';

export function LoadBackupRow(): ReactElement {
  const { t } = useTranslation();
  const { backupFiles } = useStores().services;
  const [parseResult, setParseResult] = useState<ParseResult | null>(null);
  const [pickFile, isReading] = useAsyncAction(() => pickBackup(backupFiles).then(setParseResult));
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
        <InvalidBackupDialog error={parseResult} onClose={closeDialog} />
      )}
    </>
  );
}
