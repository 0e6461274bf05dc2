import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { Card, Divider } from '@/src/components/Card';
import { Column, Section } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import { formatCropName } from '@/src/domain/crops';
import type { MyProduct, RegisterProduct } from '@/src/domain/records';

import { CropScopeChips } from '../CropScopeChips';
import { LabelValueRows } from '../LabelValueRows';
import { findLabelValues } from '../myProducts';
import { useMyCrops } from '../useMyCrops';
import { groupUsesByCrop, type CropUses } from './groupUses';
import { EditionNote } from './RegisterStatus';
import { UseDetails } from './UseDetails';

/** Some products list over a hundred crops. */
const CROP_PAGE_SIZE = 12;

interface UsesSectionProps {
  product: RegisterProduct;
  myProduct: MyProduct | undefined;
  onEditLabelValues: (crop: string) => unknown;
}

function CropCard({
  group,
  product,
  myProduct,
  onEditLabelValues,
}: UsesSectionProps & { group: CropUses }): ReactNode {
  const { language } = useFormatter();
  // Label values are stored under the plot's crop, which is where the editor's checks read them.
  const labelCrops = group.myCrops.length > 0 ? group.myCrops : [group.crop];
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading" role="heading" aria-level={3}>
          {formatCropName(group.crop, language)}
        </Text>
        <Column>
          {group.uses.map((use, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <UseDetails use={use} hasRegisterText={product.source === 'full'}>
                {labelCrops.map((crop) => {
                  const values = findLabelValues(myProduct, crop);
                  return (
                    <LabelValueRows
                      key={crop}
                      title={labelCrops.length > 1 ? formatCropName(crop, language) : undefined}
                      phiDays={values?.phiDays ?? use.phiDays}
                      maxApplications={values?.maxApplications ?? use.maxApplications}
                      onPress={() => onEditLabelValues(crop)}
                    />
                  );
                })}
              </UseDetails>
            </Fragment>
          ))}
        </Column>
      </Column>
    </Card>
  );
}

export function UsesSection(props: UsesSectionProps): ReactNode {
  const { product } = props;
  const { t } = useTranslation();
  const myCrops = useMyCrops();
  const [isAllSelected, setIsAllSelected] = useState(false);
  const [visibleCount, setVisibleCount] = useState(CROP_PAGE_SIZE);
  const allGroups = groupUsesByCrop(product.uses, myCrops);
  const myGroups = allGroups.filter((group) => group.myCrops.length > 0);
  const groups = isAllSelected || myGroups.length === 0 ? allGroups : myGroups;

  return (
    <Section title={t('products.uses.title')}>
      <Column>
        {myGroups.length > 0 && myGroups.length < allGroups.length && (
          <CropScopeChips isAllSelected={isAllSelected} onChange={setIsAllSelected} />
        )}
        {allGroups.length === 0 && <Notice message={t('products.uses.none')} />}
        {allGroups.length > 0 && myCrops.length > 0 && myGroups.length === 0 && (
          <Notice message={t('products.uses.noneForMyCrops')} />
        )}
        {groups.slice(0, visibleCount).map((group) => (
          <CropCard key={group.crop} group={group} {...props} />
        ))}
        {groups.length > visibleCount && (
          <Button
            variant="outline"
            label={t('products.uses.showMore', { remaining: groups.length - visibleCount })}
            onPress={() => setVisibleCount(visibleCount + CROP_PAGE_SIZE)}
          />
        )}
        <EditionNote
          edition={{ date: product.editionDate, source: product.source }}
          suffix={t('products.register.labelIsBinding')}
        />
      </Column>
    </Section>
  );
}
