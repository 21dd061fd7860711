import { useEffect, useState } from 'react';

import { loadProducts } from '../../state/actions/purchases';
import type { ProductsResult } from '../../state/services/billing';
import { useStores } from '../../state/storesContext';
import type { ProductId } from '../../utils/entitlements';

export type ProductsState = ProductsResult | { status: 'loading' };

export function useProducts(): { products: ProductsState; reloadProducts: () => void } {
  const stores = useStores();
  const [products, setProducts] = useState<ProductsState>({ status: 'loading' });

  useEffect(() => {
    if (products.status === 'loading') void loadProducts(stores).then(setProducts);
  }, [stores, products.status]);

  return { products, reloadProducts: () => setProducts({ status: 'loading' }) };
}

export function findPrice(products: ProductsState, productId: ProductId): string | undefined {
  if (products.status !== 'success') return undefined;
  return products.products.find(({ id }) => id === productId)?.price;
}
