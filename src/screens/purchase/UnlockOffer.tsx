import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LockedChapters } from './LockedChapters';
import { LockedExams } from './LockedExams';
import { LockedLessons } from './LockedLessons';
import { PendingPurchaseDialog } from './PendingPurchaseDialog';
import { ProductOptions } from './ProductOptions';
import { UnlockBenefits } from './UnlockBenefits';
import { findPrice, useProducts } from './useProducts';
import { Button } from '../../components/primitives/Button';
import { Notice } from '../../components/primitives/Notice';
import { Screen } from '../../components/primitives/Screen';
import { ScrollTarget } from '../../components/primitives/ScrollArea';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { buyProduct, restorePurchases } from '../../state/actions/purchases';
import { useEntitlementFlags } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import { PRODUCT_IDS, type ProductId } from '../../utils/entitlements';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useAsyncAction } from '../shared/useAsyncAction';

const BUNDLE_ID: ProductId = 'unlock_all_no_ads';

/** Below this height, the benefits and a pinned Restore would push the products out of view. */
const SHORT_SCREEN_HEIGHT = 780;

/** `chapterId` is the locked chapter that led here. */
export function UnlockOffer({ chapterId }: { chapterId?: number }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { unlockAll } = useEntitlementFlags();
  const { height, fontScale } = useWindowDimensions();
  const { products, reloadProducts } = useProducts();
  const pendingPurchase = useScreenStore(stores.entitlements, (state) =>
    state.pendingPurchases.at(-1),
  );
  const [selectedId, setSelectedId] = useState(BUNDLE_ID);
  const [isConfirming, setIsConfirming] = useState(false);
  const [runRestore, isRestoring] = useAsyncAction(() => restorePurchases(stores));
  const [buySelectedProduct, isBuying] = useAsyncAction(() => {
    setIsConfirming(false);
    return buyProduct(stores, selectedId);
  });
  const isShortScreen = height / fontScale < SHORT_SCREEN_HEIGHT;
  const getProductTitle = (productId: ProductId): string => t(`unlock.products.${productId}.title`);

  function getBuyLabel(): string {
    if (isBuying) return t('unlock.buying');
    const product = getProductTitle(selectedId);
    const price = findPrice(products, selectedId);
    return price ? t('unlock.buyFor', { product, price }) : t('unlock.buy', { product });
  }

  const header = (
    <ScreenHeader
      backStyle="close"
      title={unlockAll ? t('unlock.removeAdsTitle') : t('unlock.title')}
    />
  );

  const restoreButton = (
    <Button
      variant="plain"
      label={t('purchases.restore')}
      isBusy={isRestoring}
      isDisabled={isBuying}
      onPress={runRestore}
    />
  );

  const footer = (
    <>
      <Button
        label={getBuyLabel()}
        isBusy={isBuying}
        isDisabled={isRestoring}
        onPress={pendingPurchase ? () => setIsConfirming(true) : buySelectedProduct}
      />
      {!isShortScreen && restoreButton}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {chapterId === undefined ? <LockedChapters /> : <LockedLessons chapterId={chapterId} />}
      {unlockAll && <Text isCentered>{t('unlock.bundleAtFullPrice')}</Text>}
      {!unlockAll && !isShortScreen && <UnlockBenefits />}
      <ProductOptions
        productIds={unlockAll ? [BUNDLE_ID] : PRODUCT_IDS}
        products={products}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      {products.status === 'error' && (
        <ScrollTarget>
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            title={t('unlock.noPricesTitle')}
            message={
              products.isStoreUnreachable
                ? t('unlock.offlineMessage')
                : t('unlock.unavailableMessage')
            }
            action={{ label: t('common.tryAgain'), onPress: reloadProducts }}
          />
        </ScrollTarget>
      )}
      {pendingPurchase && (
        <ScrollTarget>
          <Notice
            tone="warning"
            icon="hourglass-outline"
            title={t('unlock.pendingTitle')}
            message={t('unlock.pendingMessage', {
              product: getProductTitle(pendingPurchase.productId),
            })}
          />
        </ScrollTarget>
      )}
      <Text variant="captionStrong">{t('unlock.onePayment')}</Text>
      {!unlockAll && (
        <Text variant="caption" color="textMuted">
          {t('unlock.aiDisclosure')}
        </Text>
      )}
      {!unlockAll && isShortScreen && <UnlockBenefits />}
      {isShortScreen && <View>{restoreButton}</View>}
      {!unlockAll && <LockedExams />}
      {isConfirming && pendingPurchase && (
        <PendingPurchaseDialog
          pendingProductTitle={getProductTitle(pendingPurchase.productId)}
          onBuy={buySelectedProduct}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
