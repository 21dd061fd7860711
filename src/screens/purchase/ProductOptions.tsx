import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPrice, type ProductsState } from './useProducts';
import { OptionCard } from '../../components/primitives/OptionCard';
import { Spinner } from '../../components/primitives/Spinner';
import { Text } from '../../components/primitives/Text';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import type { ProductId } from '../../utils/entitlements';

type ProductOptionsProps = {
  productIds: readonly ProductId[];
  products: ProductsState;
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
};

export function ProductOptions({
  productIds,
  products,
  selectedId,
  onSelect,
}: ProductOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('settings.purchases')} style={styles.options}>
      {productIds.map((productId) => (
        <OptionCard
          key={productId}
          title={t(`unlock.products.${productId}.title`)}
          description={t(`unlock.products.${productId}.description`)}
          isSelected={productId === selectedId}
          trailing={
            products.status === 'loading' ? (
              <Spinner />
            ) : (
              <Text variant="heading">{findPrice(products, productId)}</Text>
            )
          }
          onPress={() => onSelect(productId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
