import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/Notice';
import { useFormatter } from '@/src/core/formatter';
import { checkWind, MAX_WIND_MS } from '@/src/domain/checks/checkWind';
import type { TreatmentDetail } from '@/src/domain/records';

export function WindNotice(conditions: Pick<TreatmentDetail, 'windMs' | 'useType'>): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  if (checkWind(conditions).status !== 'warning') return null;
  return (
    <Notice
      tone="warning"
      icon={Wind}
      title={t('checks.wind.title')}
      message={t('checks.wind.message', { limit: formatQuantity(MAX_WIND_MS, 'm/s') })}
    />
  );
}
