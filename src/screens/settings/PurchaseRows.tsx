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
  const { pendingPurchases, unsavedPurchases } = useScreenStore(
    useStores().entitlements,
    (state) => state,
  );

  function getRowText(): { title: string; value?: string } {
    const paidId = noAds ? 'unlock_all_no_ads' : unsavedPurchases.at(-1)?.productId;
    const productId = paidId ?? pendingPurchases.at(-1)?.productId;
    if (!productId) {
      return {
        title: unlockAll ? t('purchases.removeAds') : t('unlock.products.unlock_all.title'),
      };
    }
    return {
      title: t(`unlock.products.${productId}.title`),
      value: paidId ? t('purchases.owned') : t('purchases.pending'),
    };
  }

  return (
    <IconRow
      hasChevron
      icon="lock-open-outline"
      {...getRowText()}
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
