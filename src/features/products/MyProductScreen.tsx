import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/Badge';
import { Button, IconButton } from '@/src/components/Button';
import { Card, RowCard } from '@/src/components/Card';
import { goBack } from '@/src/components/layout/navigation';
import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { ConfirmDialog } from '@/src/components/overlays/ConfirmDialog';
import { showToast } from '@/src/components/overlays/Toast';
import { MissingRecordScreen } from '@/src/components/states/MissingRecordScreen';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { Text } from '@/src/components/Text';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatter } from '@/src/core/formatter';
import { formatCropName, getCropKey, matchesRegisterCrop } from '@/src/domain/crops';
import type { MyProduct, RegisterProduct } from '@/src/domain/records';
import { StockBadge } from '@/src/features/purchases/StockBadge';
import { deleteRecord, useRecord } from '@/src/stores/records';

import { LabelValueRows } from './LabelValueRows';
import { LabelValuesSheet } from './LabelValuesSheet';
import { findLabelValues } from './myProducts';
import { ProductHeading } from './ProductHeading';
import { KIND_ICONS } from './productIcons';
import { PermitBadge, TypeBadges } from './register/RegisterBadges';
import { RegisterFacts } from './register/RegisterFacts';
import { isNotFoundError } from './register/registerQueries';
import { UsesSection } from './register/UsesSection';
import { useMyCrops } from './useMyCrops';
import { useRegisterProduct } from './useRegisterProduct';

interface OwnLabelValuesProps {
  product: MyProduct;
  registerProduct: RegisterProduct | undefined;
  onEdit: (crop: string) => void;
}

/** Lists the label values that no use shows, and offers the user's crops for an unlisted product. */
function OwnLabelValues({ product, registerProduct, onEdit }: OwnLabelValuesProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const myCrops = useMyCrops();
  const offeredCrops = product.kind === 'ppp' && !product.registerId ? myCrops : [];
  const savedCrops = product.labelValues
    .map(({ crop }) => crop)
    .filter((crop) => !registerProduct?.uses.some((use) => matchesRegisterCrop(crop, use.crop)));
  const crops = [
    ...new Map([...savedCrops, ...offeredCrops].map((crop) => [getCropKey(crop), crop])).values(),
  ];
  if (crops.length === 0) return null;
  return (
    <Section title={t('products.labelValues.title')}>
      {crops.map((crop) => (
        <Card key={crop}>
          <LabelValueRows
            title={formatCropName(crop, language)}
            phiDays={findLabelValues(product, crop)?.phiDays ?? null}
            maxApplications={findLabelValues(product, crop)?.maxApplications ?? null}
            onPress={() => onEdit(crop)}
          />
        </Card>
      ))}
    </Section>
  );
}

interface MyProductDetailProps {
  product: MyProduct;
  onDelete: () => Promise<void>;
}

function MyProductDetail({ product, onDelete }: MyProductDetailProps): ReactNode {
  const { t } = useTranslation();
  const {
    data: registerProduct,
    error,
    isLoading,
    refetch,
  } = useRegisterProduct(product.registerId);
  const [editedCrop, setEditedCrop] = useState<string | null>(null);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <Screen
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('common.actions.edit')}
            onPress={() => router.push(`/products/${product.id}/edit`)}
          />
          <IconButton
            icon={Trash}
            label={t('products.detail.delete')}
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        </>
      }
      footer={
        <Button
          icon={Plus}
          label={t('products.detail.addPurchase')}
          onPress={() =>
            router.push({ pathname: '/purchases/new', params: { productId: product.id } })
          }
        />
      }
    >
      <ProductHeading name={product.name}>
        {registerProduct ? (
          <>
            <TypeBadges productType={registerProduct.productType} />
            <PermitBadge product={registerProduct} />
          </>
        ) : (
          <Badge icon={KIND_ICONS[product.kind]} label={t(`products.kinds.${product.kind}`)} />
        )}
        <StockBadge product={product} />
      </ProductHeading>
      {registerProduct && <RegisterFacts product={registerProduct} />}
      {!registerProduct && product.permitNo && (
        <RowCard>
          <ValueRow label={t('products.detail.permitNo')} value={product.permitNo} />
        </RowCard>
      )}
      {product.notes && (
        <Section title={t('products.detail.notes')}>
          <Card>
            <Text selectable>{product.notes}</Text>
          </Card>
        </Section>
      )}
      <OwnLabelValues product={product} registerProduct={registerProduct} onEdit={setEditedCrop} />
      {registerProduct && (
        <UsesSection
          product={registerProduct}
          myProduct={product}
          onEditLabelValues={setEditedCrop}
        />
      )}
      {isLoading && <SkeletonRows rowCount={2} />}
      {error && !registerProduct && (
        <Notice
          message={t(
            isNotFoundError(error)
              ? 'products.register.missingTitle'
              : 'products.detail.usesUnavailable',
          )}
          actions={[{ label: t('common.actions.retry'), onPress: refetch }]}
        />
      )}
      {editedCrop !== null && (
        <LabelValuesSheet
          isOpen
          product={product}
          crop={editedCrop}
          onClose={() => setEditedCrop(null)}
        />
      )}
      <ConfirmDialog
        isOpen={isDeleteDialogOpen}
        title={t('products.detail.deleteTitle', { name: product.name })}
        message={t('products.detail.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={onDelete}
        onClose={() => setIsDeleteDialogOpen(false)}
      />
    </Screen>
  );
}

export function MyProductScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Keeps the page on screen during the back transition that follows a deletion.
  const [deletedProduct, setDeletedProduct] = useState<MyProduct>();
  const product = useRecord('products', id) ?? deletedProduct;
  if (!product) return <MissingRecordScreen />;

  async function deleteProduct(): Promise<void> {
    setDeletedProduct(product);
    await deleteRecord('products', id);
    showToast(t('products.detail.deleted'));
    goBack();
  }

  return <MyProductDetail product={product} onDelete={deleteProduct} />;
}
