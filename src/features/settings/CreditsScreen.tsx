import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { Screen } from '@/src/components/layout/Screen';
import { ListRow } from '@/src/components/ListRow';
import { Notice } from '@/src/components/Notice';
import { Text } from '@/src/components/Text';

const SOURCES = ['register', 'eppo', 'bbch', 'threats', 'weather', 'design'] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('settings.credits.title')}>
      <Notice tone="planned" message={t('settings.credits.disclaimer')} />
      <RowCard>
        {SOURCES.map((source) => (
          <ListRow
            key={source}
            title={t(`settings.credits.${source}.title`)}
            subtitle={t(`settings.credits.${source}.message`)}
          />
        ))}
      </RowCard>
      {version && (
        <Text variant="secondary" align="center">
          {t('settings.credits.version', { version })}
        </Text>
      )}
    </Screen>
  );
}
