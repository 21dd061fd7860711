import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { Dialog } from '../../components/primitives/Dialog';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';

type PendingPurchaseDialogProps = {
  pendingProductTitle: string;
  onBuy: () => void;
  onDismiss: () => void;
};

export function PendingPurchaseDialog({
  pendingProductTitle,
  onBuy,
  onDismiss,
}: PendingPurchaseDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('unlock.buyAgainTitle')}
      onDismiss={onDismiss}
      actions={
        <ButtonRow>
          <Button variant="secondary" label={t('unlock.buyAnyway')} onPress={onBuy} />
          <Button label={t('unlock.keepWaiting')} onPress={onDismiss} />
        </ButtonRow>
      }
    >
      <Text>{t('unlock.buyAgainMessage', { product: pendingProductTitle })}</Text>
    </Dialog>
  );
}
