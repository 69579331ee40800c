import { useCallback, useEffect, useState } from 'react';

import { useAppDispatch } from '../store/hooks';
import { fetchProducts, purchasePlan } from '../store/thunks/billingThunks';
import type { Product, SubscriptionPlan } from '../types/billing';

export interface Checkout {
  /** Null while loading, and empty when the store gave no prices. */
  products: Product[] | null;
  selectedProduct: Product | undefined;
  purchaseStatus: 'idle' | 'purchasing' | 'pending';
  loadProducts: () => Promise<void>;
  selectPlan: (plan: SubscriptionPlan) => void;
  purchase: () => Promise<void>;
}

/** The paywall's state. Prices are fetched each time it opens, since eligibility can change. */
export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Product[] | null>(null);
  const [selectedPlan, selectPlan] = useState<SubscriptionPlan>('yearly');
  const [purchaseStatus, setPurchaseStatus] = useState<Checkout['purchaseStatus']>('idle');
  const selectedProduct = products?.find(({ plan }) => plan === selectedPlan) ?? products?.[0];

  const loadProducts = useCallback(async () => {
    setProducts(null);
    setProducts(await dispatch(fetchProducts()));
  }, [dispatch]);

  useEffect(() => {
    void loadProducts();
  }, [loadProducts]);

  async function purchase(): Promise<void> {
    if (!selectedProduct) {
      return;
    }
    setPurchaseStatus('purchasing');
    const result = await dispatch(purchasePlan(selectedProduct.plan));
    setPurchaseStatus(result === 'pending' ? 'pending' : 'idle');
  }

  return { products, selectedProduct, purchaseStatus, loadProducts, selectPlan, purchase };
}
