import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { ProgressBar } from '@/src/components/ProgressBar';
import { Text } from '@/src/components/Text';
import { ValueRow } from '@/src/components/ValueRow';
import { getDeviceWallClock } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { TRIAL_ENTRY_LIMIT } from '@/src/domain/trial';
import { useEntitlement } from '@/src/stores/records';

function TrialUsage({ entriesUsed }: { entriesUsed: number }): ReactNode {
  const { t } = useTranslation();
  const usedCount = Math.min(entriesUsed, TRIAL_ENTRY_LIMIT);
  const remainingCount = TRIAL_ENTRY_LIMIT - usedCount;
  return (
    <Card>
      <ValueRow
        isCompact
        label={t('subscription.trial.label')}
        value={<Text variant="heading">{`${usedCount}/${TRIAL_ENTRY_LIMIT}`}</Text>}
      />
      <ProgressBar fraction={usedCount / TRIAL_ENTRY_LIMIT} />
      <Text variant="secondary">
        {remainingCount > 0
          ? t('subscription.trial.remaining', { count: remainingCount })
          : t('subscription.trial.exhausted')}
      </Text>
    </Card>
  );
}

/** The headline and the state of an account that has no active subscription. */
export function SubscriptionIntro(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { status, expiresAt, entriesUsed } = useEntitlement();
  const expiredTitle = expiresAt
    ? t('subscription.expired.titleWithDay', {
        day: formatDay(getDeviceWallClock(new Date(expiresAt)).day, 'full'),
      })
    : t('subscription.expired.title');

  return (
    <Column gap="lg">
      <Text variant="display" role="heading" aria-level={2}>
        {t('subscription.headline')}
      </Text>
      {status === 'expired' ? (
        <Notice tone="warning" title={expiredTitle} message={t('subscription.expired.message')} />
      ) : (
        <TrialUsage entriesUsed={entriesUsed} />
      )}
    </Column>
  );
}
