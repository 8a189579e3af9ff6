import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { Product } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { generateId } from '@/core/offline';

import { useProductList } from './products.api';

/** Returns the action that opens the product form. Calls `onCreated` on returning from a save. */
export function useCreateProduct(onCreated: (product: Product) => void): () => void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const products = useProductList().data;
  const newProductIdRef = useRef<string>(undefined);

  useEffect(() => {
    const product = products?.find(({ id }) => id === newProductIdRef.current);
    if (product && isFocused) {
      newProductIdRef.current = undefined;
      onCreated(product);
    }
  }, [products, isFocused, onCreated]);

  return () => {
    newProductIdRef.current = generateId();
    navigation.navigate('ProductForm', { newProductId: newProductIdRef.current });
  };
}
