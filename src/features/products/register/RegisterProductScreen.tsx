import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { Screen } from '@/src/components/layout/Screen';
import { Notice } from '@/src/components/Notice';
import { showToast } from '@/src/components/overlays/Toast';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import type { RegisterProduct } from '@/src/domain/records';
import { useMyProducts } from '@/src/stores/records';

import { LabelValuesSheet } from '../LabelValuesSheet';
import { ProductHeading } from '../ProductHeading';
import { addRegisterProduct } from '../saveMyProduct';
import { useRegisterProduct } from '../useRegisterProduct';
import { PermitBadge, TypeBadges } from './RegisterBadges';
import { RegisterFacts } from './RegisterFacts';
import { RegisterProductFallback } from './RegisterProductFallback';
import { UsesSection } from './UsesSection';

function RegisterProductDetail({ product }: { product: RegisterProduct }): ReactNode {
  const { t } = useTranslation();
  const myProduct = useMyProducts().find(({ registerId }) => registerId === product.registerId);
  const [editedCrop, setEditedCrop] = useState<string | null>(null);
  const addAction = useAsyncAction(async () => {
    await addRegisterProduct(product);
    showToast(t('products.detail.added'));
  });

  /** Label values belong to the user's product, so entering them adds it first. */
  async function editLabelValues(crop: string): Promise<void> {
    if (!myProduct) await addAction.run();
    setEditedCrop(crop);
  }

  const footer = myProduct ? (
    <Button
      variant="soft"
      icon={Bookmark}
      label={t('products.detail.openMine')}
      onPress={() => router.push(`/products/${myProduct.id}`)}
    />
  ) : (
    <>
      {addAction.errorMessage && <Notice tone="danger" message={addAction.errorMessage} />}
      <Button
        icon={Plus}
        label={t('products.detail.addToMine')}
        isLoading={addAction.isPending}
        onPress={addAction.run}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ProductHeading name={product.name}>
        <TypeBadges productType={product.productType} />
        <PermitBadge product={product} />
      </ProductHeading>
      <RegisterFacts product={product} />
      <UsesSection product={product} myProduct={myProduct} onEditLabelValues={editLabelValues} />
      {myProduct && editedCrop !== null && (
        <LabelValuesSheet
          isOpen
          product={myProduct}
          crop={editedCrop}
          onClose={() => setEditedCrop(null)}
        />
      )}
    </Screen>
  );
}

export function RegisterProductScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRegisterProduct(id);
  if (query.data) return <RegisterProductDetail product={query.data} />;
  return (
    <Screen>
      <RegisterProductFallback query={query} />
    </Screen>
  );
}
