import type { Href } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '@/src/components/Icon';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { getEntryDay } from '@/src/domain/entries';
import { describeEntry } from '@/src/features/entries/describeEntry';
import { getEntryIcon } from '@/src/features/entries/entryAppearance';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import { usePlots } from '@/src/stores/records';
import type { SyncedRecord } from '@/src/sync/syncedRecords';

export interface RecordSummary {
  title: string;
  subtitle: string;
  icon: IconComponent;
  editorHref: Href;
}

/** Names a record of any kind in a list row. */
export function useRecordSummary({ kind, record }: SyncedRecord): RecordSummary {
  const { t } = useTranslation();
  const { language, formatFriendlyDay } = useFormatter();
  const { areaUnit } = useEntrySettings();
  const plots = usePlots();

  switch (kind) {
    case 'entries': {
      const { title, subtitle } = describeEntry(record, { plots, areaUnit, language });
      return {
        title,
        subtitle: joinDetails([formatFriendlyDay(getEntryDay(record)), subtitle]),
        icon: getEntryIcon(record),
        editorHref: `/entries/${record.id}/edit`,
      };
    }
    case 'purchases':
      return {
        title: record.productName ?? t('sync.kinds.purchases'),
        subtitle: joinDetails([t('sync.kinds.purchases'), formatFriendlyDay(record.date)]),
        icon: Receipt,
        editorHref: `/purchases/${record.id}`,
      };
    case 'profile':
      return {
        title: t('sync.kinds.profile'),
        subtitle: '',
        icon: Settings,
        editorHref: '/settings/profile',
      };
    default:
      return {
        title: record.name,
        subtitle: t(`sync.kinds.${kind}`),
        icon: { plots: LandPlot, products: FlaskConical, contractors: UserRound }[kind],
        editorHref: `/${kind}/${record.id}/edit`,
      };
  }
}
