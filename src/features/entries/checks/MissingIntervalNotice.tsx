import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/Notice';
import { useFormatter } from '@/src/core/formatter';
import { findLabelValue } from '@/src/domain/checks/labelValues';
import { formatCropName } from '@/src/domain/crops';
import { LabelValuesSheet } from '@/src/features/products/LabelValuesSheet';

import type { LineChecks } from './useLineChecks';

export function openLabel(registerId: string): void {
  router.push({ pathname: '/register/[id]/label', params: { id: registerId } });
}

/** Invites the user to type the interval for the first of `crops` that has none. */
export function MissingIntervalNotice({
  checks,
  crops,
}: {
  checks: LineChecks;
  crops: readonly string[];
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [editedCrop, setEditedCrop] = useState<string | null>(null);
  const { product, isRegisterLoading } = checks;
  if (product?.kind !== 'ppp' || isRegisterLoading) return null;
  const { registerId } = product;
  const crop = crops.find((name) => findLabelValue(checks, name, 'phiDays') === null);
  const labelActions = registerId
    ? [{ label: t('checks.interval.openLabel'), onPress: () => openLabel(registerId) }]
    : [];
  return (
    <>
      {crop && (
        <Notice
          icon={Hourglass}
          message={t('checks.interval.missing', {
            crop: formatCropName(crop, language).toLowerCase(),
          })}
          actions={[
            { label: t('checks.interval.type'), onPress: () => setEditedCrop(crop) },
            ...labelActions,
          ]}
        />
      )}
      {editedCrop && (
        <LabelValuesSheet
          isOpen
          product={product}
          crop={editedCrop}
          onClose={() => setEditedCrop(null)}
        />
      )}
    </>
  );
}
