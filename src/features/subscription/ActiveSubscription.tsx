import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { Column } from '@/src/components/layout/Section';
import { showErrorToast } from '@/src/components/overlays/Toast';
import { Illustration } from '@/src/components/states/Illustration';
import { Text } from '@/src/components/Text';
import { getDeviceWallClock } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import type { Billing } from '@/src/services/device/Billing';

import { PlanCard } from './PlanCard';
import { RenewalTerms } from './RenewalTerms';

interface ActiveSubscriptionProps {
  expiresAt: string | null | undefined;
  billing: Billing | null;
}

export function ActiveSubscription({ expiresAt, billing }: ActiveSubscriptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  return (
    <Column gap="lg">
      <Illustration name="orchard" />
      <Text variant="title" role="heading" aria-level={2} align="center">
        {t('subscription.active.title')}
      </Text>
      <PlanCard>
        {expiresAt ? (
          <Text color="textSecondary">
            {t('subscription.active.paidUntil', {
              day: formatDay(getDeviceWallClock(new Date(expiresAt)).day, 'full'),
            })}
          </Text>
        ) : null}
      </PlanCard>
      {billing ? (
        <>
          <Button
            variant="outline"
            icon={ExternalLink}
            label={t('subscription.active.manage')}
            onPress={() => billing.openManagement().catch(showErrorToast)}
          />
          <RenewalTerms store={billing.store} />
        </>
      ) : (
        <Text variant="secondary">{t('subscription.active.manageOnPhone')}</Text>
      )}
    </Column>
  );
}
