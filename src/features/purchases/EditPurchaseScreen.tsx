import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/layout/Screen';
import { MissingRecordScreen } from '@/src/components/states/MissingRecordScreen';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { useFormatter } from '@/src/core/formatter';
import type { Purchase } from '@/src/domain/records';
import { useRecord } from '@/src/stores/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

import { PurchaseEditor } from './PurchaseEditor';
import { toPurchaseValues } from './purchaseForm';
import { useProductName } from './useProductName';

function ExistingPurchaseEditor({ purchase }: { purchase: Purchase }): ReactNode {
  const formatter = useFormatter();
  const initialValues = toPurchaseValues(purchase, useProductName(purchase) ?? '', formatter);
  return <PurchaseEditor id={purchase.id} isNew={false} initialValues={initialValues} />;
}

export function EditPurchaseScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedPurchase = useRecord('purchases', id);
  const areRecordsComplete = useAreRecordsComplete();
  // The editor outlives a deletion, so that one made on another device discards no typed text.
  const [purchase, setPurchase] = useState(storedPurchase);
  if (storedPurchase && !purchase) setPurchase(storedPurchase);

  if (purchase) return <ExistingPurchaseEditor purchase={purchase} />;
  if (areRecordsComplete) return <MissingRecordScreen />;
  return (
    <Screen title={t('purchases.editor.editTitle')} header="close">
      <SkeletonRows />
    </Screen>
  );
}
