import type { ReactElement } from 'react';

import { IconRow } from '../../components/primitives/IconRow';
import { Spinner } from '../../components/primitives/Spinner';
import { useTranslation } from '../../components/translation';
import { restorePurchases } from '../../state/actions/purchases';
import { useEntitlementFlags } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import { useStackNavigation } from '../navigation/routes';
import { useAsyncAction } from '../shared/useAsyncAction';

export function UnlockRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { unlockAll, noAds } = useEntitlementFlags();
  const offerTitle = unlockAll ? t('purchases.removeAds') : t('unlock.products.unlock_all.title');
  const { pendingPurchases, unsavedPurchases } = useScreenStore(
    useStores().entitlements,
    (state) => state,
  );

  function getStatusText(): string | undefined {
    if (noAds || unsavedPurchases.length > 0) return t('purchases.owned');
    return pendingPurchases.length > 0 ? t('purchases.pending') : undefined;
  }

  return (
    <IconRow
      hasChevron
      icon="lock-open-outline"
      title={noAds ? t('unlock.products.unlock_all_no_ads.title') : offerTitle}
      value={getStatusText()}
      onPress={() => navigation.navigate('Unlock')}
    />
  );
}

export function RestorePurchasesRow(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [runRestore, isRestoring] = useAsyncAction(() => restorePurchases(stores));
  return (
    <IconRow
      icon="refresh-outline"
      title={t('purchases.restore')}
      trailing={isRestoring && <Spinner />}
      onPress={runRestore}
    />
  );
}
