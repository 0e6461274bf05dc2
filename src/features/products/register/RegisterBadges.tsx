import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/Badge';
import { useToday } from '@/src/components/useToday';
import { useFormatter } from '@/src/core/formatter';

import { getTypeIcon } from '../productIcons';
import { getPermitStatus } from './getPermitStatus';
import { parseProductTypes } from './productTypes';
import type { RegisterProductBase } from './types';

const PERMIT_APPEARANCES = {
  valid: { tone: 'primary', icon: Check },
  useUp: { tone: 'warning', icon: Hourglass },
  expired: { tone: 'danger', icon: Ban },
  withdrawn: { tone: 'danger', icon: Ban },
  unknown: { tone: 'neutral', icon: Info },
} as const;

interface PermitBadgeProps {
  product: RegisterProductBase;
  /** Renders nothing unless the permit has expired or the product was withdrawn. */
  isWarningOnly?: boolean;
}

export function PermitBadge({ product, isWarningOnly = false }: PermitBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { state, day } = getPermitStatus(product, useToday());
  if (isWarningOnly && (state === 'valid' || state === 'unknown')) return null;
  const label = t(`products.permit.${state}`, { date: day && formatDay(day, 'numeric') });
  return <Badge label={label} {...PERMIT_APPEARANCES[state]} />;
}

export function TypeBadges({ productType }: { productType: string }): ReactNode {
  const { t } = useTranslation();
  return parseProductTypes(productType).map(({ name, type }) => (
    <Badge key={name} icon={getTypeIcon(name)} label={type ? t(`products.types.${type}`) : name} />
  ));
}
