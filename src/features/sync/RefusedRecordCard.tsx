import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { Notice } from '@/src/components/Notice';
import { ConfirmDialog } from '@/src/components/overlays/ConfirmDialog';
import { showErrorToast, showToast } from '@/src/components/overlays/Toast';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import { i18n } from '@/src/core/i18n/i18n';
import { joinDetails } from '@/src/core/text';
import { SPACING } from '@/src/core/theme/tokens';
import { getRecords, useRecordsStore } from '@/src/stores/records';
import { discardUnsentRecord, retryUnsentRecord, useSyncStatus } from '@/src/stores/syncStatus';
import { isDeleted } from '@/src/sync/syncedRecords';
import type { Refusal } from '@/src/sync/transport';
import type { UnsentRecord } from '@/src/sync/unsentRecords';

import { useRecordSummary } from './useRecordSummary';

function describeRefusal({ code, isPaymentRequired }: Refusal): string {
  if (isPaymentRequired) return i18n.t('sync.refusals.paymentRequired');
  if (code === 'unknown_reference') return i18n.t('sync.refusals.unknownReference');
  if (code === 'body_too_large') return i18n.t('sync.refusals.tooLarge');
  return i18n.t('sync.refusals.invalid');
}

async function retryAndReport(key: string): Promise<void> {
  await retryUnsentRecord(key);
  const unsent = getRecords().unsentByKey.get(key);
  if (!unsent) showToast(i18n.t('sync.notSent.sent'));
  else if (unsent.refusal) showToast(i18n.t('sync.notSent.stillRefused'), 'error');
  else showErrorToast(useSyncStatus.getState().lastError);
}

interface RefusedRecordCardProps {
  unsent: UnsentRecord;
  refusal: Refusal;
}

export function RefusedRecordCard({ unsent, refusal }: RefusedRecordCardProps): ReactNode {
  const { t } = useTranslation();
  const { key, latest, isNew } = unsent;
  const { title, subtitle, icon, editorHref } = useRecordSummary(latest);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const retry = useAsyncAction(() => retryAndReport(key));
  const isReferenced = useRecordsStore((records) =>
    [...records.unsentByKey.values()].some(
      ({ blockedBy }) => blockedBy?.record.id === latest.record.id,
    ),
  );
  const tone = refusal.isPaymentRequired ? 'warning' : 'danger';
  const discardMessages = [
    t(isNew ? 'sync.notSent.discardNew' : 'sync.notSent.discardEdit'),
    ...(isReferenced ? [t('sync.notSent.discardReferenced')] : []),
  ];

  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={joinDetails([isDeleted(latest) && t('sync.notSent.deletion'), subtitle])}
        icon={icon}
        tone={tone}
      />
      <Notice tone={tone} message={retry.errorMessage ?? describeRefusal(refusal)} />
      {refusal.isPaymentRequired && (
        <Button
          variant="soft"
          label={t('sync.notSent.subscribe')}
          onPress={() => router.push('/subscription')}
        />
      )}
      {!refusal.isPaymentRequired && !isDeleted(latest) && (
        <Button
          variant="soft"
          label={t('sync.notSent.fix')}
          onPress={() => router.push(editorHref)}
        />
      )}
      <View style={styles.secondaryActions}>
        <Button
          variant="text"
          label={t('sync.notSent.retry')}
          isLoading={retry.isPending}
          onPress={retry.run}
        />
        <Button
          variant="dangerText"
          label={t('sync.notSent.discard')}
          onPress={() => setIsDiscardOpen(true)}
        />
      </View>
      <ConfirmDialog
        isOpen={isDiscardOpen}
        title={t('sync.notSent.discardTitle', { title })}
        message={discardMessages.join(' ')}
        confirmLabel={t('sync.notSent.discard')}
        onConfirm={async () => {
          await discardUnsentRecord(key);
          showToast(t('sync.notSent.discarded'));
        }}
        onClose={() => setIsDiscardOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, paddingVertical: SPACING.xs, gap: SPACING.sm },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
