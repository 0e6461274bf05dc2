import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { Column, Section } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { joinDetails } from '@/src/core/text';
import { listGroupMembers, listRegisterNames, type Threat } from '@/src/domain/threats';
import { CropScopeChips } from '@/src/features/products/CropScopeChips';
import { RegisterRow } from '@/src/features/products/register/RegisterRow';
import {
  EditionNote,
  OfflineNotice,
  SearchProgress,
} from '@/src/features/products/register/RegisterStatus';
import { useRegisterSearch } from '@/src/features/products/register/useRegisterSearch';
import { useMyCrops } from '@/src/features/products/useMyCrops';

/** The register products that name `threat` or a member of its group, the user's crops first. */
export function ThreatProducts({ threat }: { threat: Threat }): ReactNode {
  const { t } = useTranslation();
  const plotCrops = useMyCrops();
  // A threat of one host needs no choice of crops.
  const myCrops = threat.host ? [] : plotCrops;
  const hostCrops = threat.host ? [threat.host.crop] : [];
  const [isAllSelected, setIsAllSelected] = useState(false);
  const threatNames = [threat, ...listGroupMembers(threat.id)]
    .flatMap(listRegisterNames)
    .concat(threat.host?.registerNames ?? []);
  const allSearch = useRegisterSearch({ threatNames, crops: hostCrops });
  const myCropSearch = useRegisterSearch({
    threatNames,
    crops: myCrops.length > 0 ? myCrops : hostCrops,
  });
  const hasNoMyCropProducts = myCropSearch.result?.totalCount === 0;
  const search = isAllSelected || hasNoMyCropProducts ? allSearch : myCropSearch;
  const { result } = search;
  const count = result?.totalCount ?? 0;

  return (
    <Section title={joinDetails([t('threats.detail.products'), count > 0 && String(count)])}>
      <Column>
        {myCrops.length > 0 && !hasNoMyCropProducts && (
          <CropScopeChips isAllSelected={isAllSelected} onChange={setIsAllSelected} />
        )}
        <OfflineNotice search={search} />
        {result && !result.isOffline && hasNoMyCropProducts && (
          <Notice
            message={t(count > 0 ? 'threats.detail.noMyCropProducts' : 'threats.detail.noProducts')}
          />
        )}
        {result && count > 0 && (
          <RowCard>
            {result.items.map((product) => (
              <RegisterRow
                key={product.registerId}
                product={product}
                onPress={() => router.push(`/register/${product.registerId}`)}
              />
            ))}
          </RowCard>
        )}
        <SearchProgress search={search} />
        <EditionNote edition={result?.edition} suffix={t('products.register.labelIsBinding')} />
      </Column>
    </Section>
  );
}
