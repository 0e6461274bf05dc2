import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { LANGUAGES } from '@/src/core/language';
import { useServices } from '@/src/services/Services';
import { savePreferences, usePreferences } from '@/src/stores/preferences';
import { saveProfile } from '@/src/stores/records';

import { ChoiceRow } from './ChoiceRow';

const LEAD_TIMES_MIN = [15, 30, 60, 120, 720, 1440];
const MINUTES_PER_HOUR = 60;

export function PreferenceRows({ reminderLeadMin }: { reminderLeadMin: number }): ReactNode {
  const { t } = useTranslation();
  const { keyValueStorage } = useServices();
  const { language, theme } = usePreferences();

  function getLeadTimeLabel(minutes: number): string {
    return minutes % MINUTES_PER_HOUR === 0
      ? t('settings.leadTime.hours', { count: minutes / MINUTES_PER_HOUR })
      : t('settings.leadTime.minutes', { minutes });
  }

  return (
    <RowCard>
      <ChoiceRow
        icon={Bell}
        title={t('settings.leadTime.title')}
        values={LEAD_TIMES_MIN}
        value={reminderLeadMin}
        getLabel={getLeadTimeLabel}
        onChange={(minutes) => saveProfile({ reminderLeadMin: minutes })}
      />
      <ChoiceRow
        icon={Languages}
        title={t('settings.language.title')}
        values={['system', ...LANGUAGES] as const}
        value={language}
        getLabel={(value) => t(`settings.language.${value}`)}
        onChange={(value) => savePreferences(keyValueStorage, { language: value })}
      />
      <ChoiceRow
        icon={SunMoon}
        title={t('settings.theme.title')}
        values={['system', 'light', 'dark'] as const}
        value={theme}
        getLabel={(value) => t(`settings.theme.${value}`)}
        onChange={(value) => savePreferences(keyValueStorage, { theme: value })}
      />
    </RowCard>
  );
}
