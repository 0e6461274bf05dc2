import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/Badge';
import { useToday } from '@/src/components/useToday';
import type { Entry } from '@/src/domain/records';

import { getDisplayStatus, getEntryTone } from './entryAppearance';

const STATUS_ICONS = { done: Check, planned: Clock, overdue: ClockAlert, cancelled: Ban };

export function EntryStatusBadge({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const status = getDisplayStatus(entry, today);
  if (entry.type === 'note' && status === 'done') return null;
  return (
    <Badge
      label={t(`entries.statuses.${entry.type}.${status}`)}
      icon={STATUS_ICONS[status]}
      tone={getEntryTone(entry, today)}
    />
  );
}
