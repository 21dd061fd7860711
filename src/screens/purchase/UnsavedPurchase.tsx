import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Screen } from '../../components/primitives/Screen';
import { useTranslation } from '../../components/translation';
import { retryUnsavedPurchases } from '../../state/actions/purchases';
import { useStores } from '../../state/storesContext';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useAsyncAction } from '../shared/useAsyncAction';

export function UnsavedPurchase(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [runRetry, isRetrying] = useAsyncAction(() => retryUnsavedPurchases(stores));
  return (
    <Screen
      header={<ScreenHeader backStyle="close" />}
      footer={<Button label={t('common.tryAgain')} isBusy={isRetrying} onPress={runRetry} />}
    >
      <EmptyState
        icon="receipt"
        title={t('unlock.unsavedTitle')}
        message={t('unlock.unsavedMessage')}
      />
    </Screen>
  );
}
