import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/src/components/Button';
import { Screen } from '@/src/components/layout/Screen';
import { ListRow } from '@/src/components/ListRow';
import { RowList } from '@/src/components/RowList';
import { EmptyState } from '@/src/components/states/EmptyState';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { SPACING } from '@/src/core/theme/tokens';
import type { Contractor } from '@/src/domain/records';
import { useContractors } from '@/src/stores/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

import { callPhoneNumber } from './callPhoneNumber';

export function ContractorsScreen(): ReactNode {
  const { t } = useTranslation();
  const contractors = useContractors();
  const areRecordsComplete = useAreRecordsComplete();
  const hasContractors = contractors.length > 0;
  return (
    <Screen
      title={t('contractors.title')}
      isScrollable={!hasContractors}
      footer={
        <Button
          icon={Plus}
          label={t('contractors.add')}
          onPress={() => router.push('/contractors/new')}
        />
      }
    >
      {hasContractors && (
        <RowList
          sections={[{ rows: contractors }]}
          getRowKey={({ id }) => id}
          renderRow={(contractor) => <ContractorRow contractor={contractor} />}
        />
      )}
      {!hasContractors && !areRecordsComplete && <SkeletonRows />}
      {!hasContractors && areRecordsComplete && (
        <EmptyState
          illustration="sprayer"
          title={t('contractors.empty.title')}
          message={t('contractors.empty.message')}
        />
      )}
    </Screen>
  );
}

function ContractorRow({ contractor: { id, name, phone } }: { contractor: Contractor }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <ListRow
          icon={HardHat}
          title={name}
          subtitle={phone}
          trailing={null}
          onPress={() => router.push({ pathname: '/contractors/[id]', params: { id } })}
        />
      </View>
      {phone ? (
        <IconButton
          icon={Phone}
          color="primary"
          label={t('contractors.callNamed', { name })}
          onPress={() => callPhoneNumber(phone)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.sm, flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
});
