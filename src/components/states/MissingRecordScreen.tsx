import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** The screen for a deleted record or an unknown address. */
export function MissingRecordScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration="search"
        title={t('common.missingRecord.title')}
        message={t('common.missingRecord.message')}
      >
        <Button
          variant="soft"
          label={t('common.missingRecord.action')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
