import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RecoveryDialog } from './RecoveryDialog';
import { InvalidBackupDialog } from '../../components/backup/InvalidBackupDialog';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Screen } from '../../components/primitives/Screen';
import { useTranslation } from '../../components/translation';
import { pickBackup } from '../../state/actions/backup';
import type { BackupFiles } from '../../state/services/backupFiles';
import type { RecoverDatabase } from '../../state/useStartup';
import type { ParseResult } from '../../utils/backup/backupFile';
import { useAsyncAction } from '../shared/useAsyncAction';

type RecoveryScreenProps = {
  backupFiles: BackupFiles;
  onRecover: RecoverDatabase;
  onRetry: () => void;
};

export function RecoveryScreen({
  backupFiles,
  onRecover,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isStartOverOpen, setIsStartOverOpen] = useState(false);
  const [parseResult, setParseResult] = useState<ParseResult | null>(null);
  const [pickFile, isReading] = useAsyncAction(() => pickBackup(backupFiles).then(setParseResult));

  function closeDialog(): void {
    setIsStartOverOpen(false);
    setParseResult(null);
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('backup.load')} isBusy={isReading} onPress={pickFile} />
          <Button
            variant="secondary"
            label={t('recovery.startOver')}
            isDisabled={isReading}
            onPress={() => setIsStartOverOpen(true)}
          />
        </>
      }
    >
      <EmptyState icon="construct" title={t('recovery.title')} message={t('recovery.message')}>
        <View>
          <Button variant="plain" label={t('common.tryAgain')} onPress={onRetry} />
        </View>
      </EmptyState>
      {isStartOverOpen && (
        <RecoveryDialog backup={null} onRecover={onRecover} onClose={closeDialog} />
      )}
      {parseResult?.status === 'valid' && (
        <RecoveryDialog backup={parseResult.backup} onRecover={onRecover} onClose={closeDialog} />
      )}
      {parseResult?.status === 'invalid' && (
        <InvalidBackupDialog error={parseResult} onClose={closeDialog} />
      )}
    </Screen>
  );
}
