import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import type { IconComponent } from '@/src/components/Icon';
import type { Day } from '@/src/core/dates';
import type { Tone } from '@/src/core/theme/tokens';
import { isOverdue } from '@/src/domain/filters';
import type { Entry, EntryStatus, EntryType } from '@/src/domain/records';

export type DisplayStatus = EntryStatus | 'overdue';

export const ENTRY_TYPE_ICONS: Record<EntryType, IconComponent> = {
  treatment: SprayCan,
  fieldwork: Scissors,
  harvest: ShoppingBasket,
  note: StickyNote,
};

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  done: 'primary',
  planned: 'planned',
  overdue: 'danger',
  cancelled: 'neutral',
};

export function getDisplayStatus(entry: Entry, today: Day): DisplayStatus {
  return isOverdue(entry, today) ? 'overdue' : entry.status;
}

export function getEntryIcon(entry: Entry): IconComponent {
  return entry.treatment?.kind === 'fertilising' ? Sprout : ENTRY_TYPE_ICONS[entry.type];
}

export function getEntryTone(entry: Entry, today: Day): Tone {
  return entry.type === 'note' && entry.status === 'done'
    ? 'neutral'
    : STATUS_TONES[getDisplayStatus(entry, today)];
}
