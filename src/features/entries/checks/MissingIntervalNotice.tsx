import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/Notice';
import { useFormatter } from '@/src/core/formatter';
import { findLabelValue } from '@/src/domain/checks/labelValues';
import { formatCropName } from '@/src/domain/crops';
import { LabelValuesSheet } from '@/src/features/products/LabelValuesSheet';

import { openLabel } from './openLabel';
import type { LineChecks } from './useLineChecks';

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
  const { product, registerId, isProtectionProduct, isRegisterLoading } = checks;
  if (!isProtectionProduct || isRegisterLoading) return null;
  const crop = crops.find((name) => findLabelValue(checks, name, 'phiDays') === null);
  const labelActions = registerId
    ? [{ label: t('checks.interval.openLabel'), onPress: () => openLabel(registerId) }]
    : [];
  // The interval is stored with a My product.
  const typeActions =
    product && crop
      ? [{ label: t('checks.interval.type'), onPress: () => setEditedCrop(crop) }]
      : [];
  return (
    <>
      {crop && (
        <Notice
          icon={Hourglass}
          message={t(product ? 'checks.interval.missing' : 'checks.interval.unknown', {
            crop: formatCropName(crop, language).toLowerCase(),
          })}
          actions={[...typeActions, ...labelActions]}
        />
      )}
      {editedCrop && product && (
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
