import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { LANGUAGES } from '@/src/core/language';
import {
  formatLead,
  LEAD_MINUTE_OPTIONS,
  saveReminderLead,
} from '@/src/features/reminders/reminderLead';
import { useServices } from '@/src/services/Services';
import { savePreferences, usePreferences } from '@/src/stores/preferences';

import { ChoiceRow } from './ChoiceRow';

export function PreferenceRows({ reminderLeadMin }: { reminderLeadMin: number }): ReactNode {
  const { t } = useTranslation();
  const { keyValueStorage } = useServices();
  const { language, theme } = usePreferences();

  return (
    <RowCard>
      <ChoiceRow
        icon={Bell}
        title={t('settings.leadTime')}
        values={LEAD_MINUTE_OPTIONS}
        value={reminderLeadMin}
        getLabel={(minutes) => formatLead(minutes, t)}
        onChange={saveReminderLead}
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
