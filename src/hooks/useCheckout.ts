import { useCallback, useEffect, useState } from 'react';

import { useAppDispatch } from '../store/hooks';
import { fetchProducts, purchasePlan } from '../store/thunks/billingThunks';
import type { Product, SubscriptionPlan } from '../types/billing';
import { useExclusiveTask } from './useExclusiveTask';

export interface Checkout {
  /** Null while loading, and empty when the store gave no prices. */
  products: Product[] | null;
  selectedProduct: Product | undefined;
  isPurchasing: boolean;
  /** The store has yet to approve the purchase. */
  isPending: boolean;
  loadProducts: () => Promise<void>;
  selectPlan: (plan: SubscriptionPlan) => void;
  purchase: () => void;
}

/** The paywall's state. Prices are fetched each time it opens, since eligibility can change. */
export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Product[] | null>(null);
  const [selectedPlan, selectPlan] = useState<SubscriptionPlan>('yearly');
  const [isPending, setIsPending] = useState(false);
  const selectedProduct = products?.find(({ plan }) => plan === selectedPlan) ?? products?.[0];

  const loadProducts = useCallback(async () => {
    setProducts(null);
    setProducts(await dispatch(fetchProducts()));
  }, [dispatch]);

  useEffect(() => {
    void loadProducts();
  }, [loadProducts]);

  const [purchase, isPurchasing] = useExclusiveTask(async () => {
    if (selectedProduct) {
      const result = await dispatch(purchasePlan(selectedProduct.plan));
      setIsPending(result === 'pending');
    }
  });

  return { products, selectedProduct, isPurchasing, isPending, loadProducts, selectPlan, purchase };
}
