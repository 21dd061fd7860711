import { useState, type ReactElement } from 'react';

import { IconRow } from '../../components/primitives/IconRow';
import { TaskProgress } from '../../components/primitives/TaskProgress';
import { useTranslation } from '../../components/translation';
import { exportBackup } from '../../state/actions/backup';
import { useStores } from '../../state/storesContext';
import { useAsyncAction } from '../shared/useAsyncAction';

/** Shows progress in the row: iOS cannot present the share sheet while a dialog is opening. */
export function SaveBackupRow(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [progressRatio, setProgressRatio] = useState(0);
  const [runExport, isExporting] = useAsyncAction(() => {
    setProgressRatio(0);
    return exportBackup(stores, setProgressRatio);
  });
  return (
    <IconRow icon="share-outline" title={t('backup.save')} onPress={runExport}>
      {isExporting && <TaskProgress label={t('backup.saving')} ratio={progressRatio} />}
    </IconRow>
  );
}
