import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { Screen } from '@/src/components/layout/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { useServices } from '@/src/services/Services';
import { startSession } from '@/src/stores/session';

export function StorageErrorScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Screen header="none">
      <EmptyState
        illustration="cloud"
        title={t('auth.storageError.title')}
        message={t('auth.storageError.message')}
      >
        <Button label={t('common.actions.retry')} onPress={() => startSession(services)} />
      </EmptyState>
    </Screen>
  );
}
