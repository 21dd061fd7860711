import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnlockBenefits } from './UnlockBenefits';
import { useProducts } from './useProducts';
import { Button } from '../../components/primitives/Button';
import { Notice } from '../../components/primitives/Notice';
import { OptionCard } from '../../components/primitives/OptionCard';
import { Screen } from '../../components/primitives/Screen';
import { ScrollTarget } from '../../components/primitives/ScrollArea';
import { Spinner } from '../../components/primitives/Spinner';
import { Text } from '../../components/primitives/Text';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { buyProduct, restorePurchases } from '../../state/actions/purchases';
import { useScreenStore, useStores } from '../../state/storesContext';
import { PRODUCT_IDS, type ProductId } from '../../utils/entitlements';
import { useAsyncAction } from '../shared/useAsyncAction';

const BUNDLE_ID: ProductId = 'unlock_all_no_ads';

type UnlockOfferProps = { header: ReactNode; ownsAllQuestions: boolean };

export function UnlockOffer({ header, ownsAllQuestions }: UnlockOfferProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { products, reloadProducts } = useProducts();
  const isPending = useScreenStore(stores.entitlements, (state) => state.isPurchasePending);
  const [selectedId, setSelectedId] = useState(BUNDLE_ID);
  const [buySelectedProduct, isBuying] = useAsyncAction(() => buyProduct(stores, selectedId));
  const [runRestore, isRestoring] = useAsyncAction(() => restorePurchases(stores));

  function getPrice(productId: ProductId): string | undefined {
    if (products.status !== 'success') return undefined;
    return products.products.find(({ id }) => id === productId)?.price;
  }

  function getBuyLabel(): string {
    if (isBuying) return t('unlock.buying');
    const price = getPrice(selectedId);
    return price ? t('unlock.buyFor', { price }) : t('unlock.buy');
  }

  const footer = (
    <>
      <Button
        label={getBuyLabel()}
        isBusy={isBuying}
        isDisabled={isRestoring}
        onPress={buySelectedProduct}
      />
      <Button
        variant="plain"
        label={t('purchases.restore')}
        isBusy={isRestoring}
        isDisabled={isBuying}
        onPress={runRestore}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <UnlockBenefits ownsAllQuestions={ownsAllQuestions} />
      <View role="radiogroup" aria-label={t('settings.purchases')} style={styles.options}>
        {(ownsAllQuestions ? [BUNDLE_ID] : PRODUCT_IDS).map((productId) => (
          <OptionCard
            key={productId}
            title={t(`unlock.products.${productId}.title`)}
            description={t(`unlock.products.${productId}.description`)}
            isSelected={productId === selectedId}
            trailing={
              products.status === 'loading' ? (
                <Spinner />
              ) : (
                <Text variant="heading">{getPrice(productId)}</Text>
              )
            }
            onPress={() => setSelectedId(productId)}
          />
        ))}
      </View>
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
      {isPending && (
        <ScrollTarget>
          <Notice
            tone="warning"
            icon="hourglass-outline"
            title={t('unlock.pendingTitle')}
            message={t('unlock.pendingMessage')}
          />
        </ScrollTarget>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.md } });
