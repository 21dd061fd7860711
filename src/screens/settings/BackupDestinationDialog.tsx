import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { RowCard } from '../../components/primitives/Card';
import { Dialog } from '../../components/primitives/Dialog';
import { IconRow } from '../../components/primitives/IconRow';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import type { BackupDestination } from '../../state/actions/backup';

const OPTIONS = [
  { destination: 'directory', icon: 'folder-outline' },
  { destination: 'shareSheet', icon: 'share-social-outline' },
] as const;

type BackupDestinationDialogProps = {
  onSelect: (destination: BackupDestination) => void;
  onClose: () => void;
};

export function BackupDestinationDialog({
  onSelect,
  onClose,
}: BackupDestinationDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('backup.destinationTitle')}
      onDismiss={onClose}
      actions={<Button variant="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      <RowCard>
        {OPTIONS.map(({ destination, icon }) => (
          <IconRow
            key={destination}
            icon={icon}
            title={t(`backup.destinations.${destination}.title`)}
            onPress={() => onSelect(destination)}
          >
            <Text variant="caption" color="textMuted">
              {t(`backup.destinations.${destination}.hint`)}
            </Text>
          </IconRow>
        ))}
      </RowCard>
    </Dialog>
  );
}
