import { useState, type ReactElement } from 'react';

import { DestructiveDialog } from '../../components/primitives/DestructiveDialog';
import { IconRow } from '../../components/primitives/IconRow';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { resetProgress } from '../../state/actions/studyData';
import { useStores } from '../../state/storesContext';

export function ResetRow(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function confirmReset(): Promise<void> {
    closeDialog();
    return resetProgress(stores);
  }

  return (
    <>
      <IconRow
        isDestructive
        icon="trash-outline"
        title={t('reset.row')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DestructiveDialog
          title={t('reset.title')}
          confirmLabel={t('reset.confirm')}
          onCancel={closeDialog}
          onConfirm={confirmReset}
        >
          <Text>{t('reset.deleted')}</Text>
          <Text color="textMuted">{t('reset.kept')}</Text>
        </DestructiveDialog>
      )}
    </>
  );
}
