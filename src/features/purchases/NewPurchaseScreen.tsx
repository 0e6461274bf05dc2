import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useToday } from '@/src/components/useToday';
import { createId } from '@/src/core/ids';
import { usePurchases, useRecord } from '@/src/stores/records';

import { PurchaseEditor } from './PurchaseEditor';
import { createNewPurchaseValues } from './purchaseForm';

export function NewPurchaseScreen(): ReactNode {
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  const product = useRecord('products', productId);
  const purchases = usePurchases();
  const today = useToday();
  const [id] = useState(createId);
  const initialValues = createNewPurchaseValues(today, product, purchases);
  return <PurchaseEditor id={id} isNew initialValues={initialValues} />;
}
