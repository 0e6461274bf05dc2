import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, BadgeRow } from '@/src/components/Badge';
import { HighlightedText } from '@/src/components/HighlightedText';
import { ListRow } from '@/src/components/ListRow';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { formatCropName } from '@/src/domain/crops';
import type { RegisterProductSummary } from '@/src/domain/records';
import { useMyProducts } from '@/src/stores/records';

import { getTypeIcon } from '../productIcons';
import { useMyCrops } from '../useMyCrops';
import { PermitBadge } from './RegisterBadges';

interface RegisterRowProps {
  product: RegisterProductSummary;
  query?: string;
  trailing?: ReactNode;
  onPress: () => unknown;
}

export function RegisterRow({ product, query = '', ...rowProps }: RegisterRowProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const isMine = useMyProducts().some(({ registerId }) => registerId === product.registerId);
  const substanceNames = product.activeSubstances.map(({ name }) => name).join(', ');
  const myCrops = useMyCrops();
  const matchingCrops = new Set([
    ...product.matchingCrops.filter((crop) => myCrops.includes(crop)),
    ...product.matchingCrops,
  ]);
  return (
    <ListRow
      {...rowProps}
      icon={getTypeIcon(product.productType)}
      title={<HighlightedText text={product.name} query={query} />}
      subtitle={
        <HighlightedText text={joinDetails([product.permitNo, substanceNames])} query={query} />
      }
    >
      {product.matchingCrops.length > 0 && (
        <Text variant="secondaryMedium" color="primary" numberOfLines={2}>
          {[...matchingCrops].map((crop) => formatCropName(crop, language)).join(', ')}
        </Text>
      )}
      <BadgeRow>
        <PermitBadge product={product} />
        {isMine && <Badge tone="planned" icon={Bookmark} label={t('products.register.isMine')} />}
      </BadgeRow>
    </ListRow>
  );
}
