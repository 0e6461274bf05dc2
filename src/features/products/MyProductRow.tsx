import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeRow } from '@/src/components/Badge';
import { HighlightedText } from '@/src/components/HighlightedText';
import { ListRow } from '@/src/components/ListRow';
import { joinDetails } from '@/src/core/text';
import type { MyProduct } from '@/src/domain/records';

import { getTypeIcon, KIND_ICONS } from './productIcons';
import { PermitBadge } from './register/RegisterBadges';
import { useRegisterProduct } from './useRegisterProduct';

interface MyProductRowProps {
  product: MyProduct;
  query: string;
  badge?: ReactNode;
  trailing?: ReactNode;
  onPress: () => unknown;
}

export function MyProductRow({ product, query, badge, ...rowProps }: MyProductRowProps): ReactNode {
  const { t } = useTranslation();
  const registerProduct = useRegisterProduct(product.registerId).data;
  const substanceNames = registerProduct?.activeSubstances.map(({ name }) => name).join(', ');
  const details = joinDetails([product.permitNo, substanceNames]);
  return (
    <ListRow
      {...rowProps}
      icon={registerProduct ? getTypeIcon(registerProduct.productType) : KIND_ICONS[product.kind]}
      title={<HighlightedText text={product.name} query={query} />}
      subtitle={
        details ? (
          <HighlightedText text={details} query={query} />
        ) : (
          t(`products.kinds.${product.kind}`)
        )
      }
    >
      <BadgeRow>
        {badge}
        {registerProduct && <PermitBadge product={registerProduct} isWarningOnly />}
      </BadgeRow>
    </ListRow>
  );
}
