import { useState, type ReactElement } from 'react';

import { BackupDestinationDialog } from './BackupDestinationDialog';
import { IconRow } from '../../components/primitives/IconRow';
import { TaskProgress } from '../../components/primitives/TaskProgress';
import { useTranslation } from '../../components/translation';
import { exportBackup, type BackupDestination } from '../../state/actions/backup';
import { useStores } from '../../state/storesContext';
import { useAsyncAction } from '../shared/useAsyncAction';

/** Shows progress in the row: iOS cannot present the share sheet while a dialog is opening. */
export function SaveBackupRow(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [progressRatio, setProgressRatio] = useState(0);
  const [runExport, isExporting] = useAsyncAction((destination: BackupDestination) => {
    setIsDialogOpen(false);
    setProgressRatio(0);
    return exportBackup(stores, destination, setProgressRatio);
  });

  async function startExport(): Promise<void> {
    if (isExporting) return;
    if (stores.services.backupFiles.saveFile) setIsDialogOpen(true);
    else await runExport('shareSheet');
  }

  return (
    <>
      <IconRow icon="share-outline" title={t('backup.save')} onPress={startExport}>
        {isExporting && <TaskProgress label={t('backup.saving')} ratio={progressRatio} />}
      </IconRow>
      {isDialogOpen && (
        <BackupDestinationDialog onSelect={runExport} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
