import { useToday } from '@/src/components/useToday';
import type { Entry } from '@/src/domain/records';
import { listRecentEntries } from '@/src/domain/treatments/rememberedValues';
import { useEntries } from '@/src/stores/records';

export function useRecentEntries(): Entry[] {
  const entries = useEntries();
  const today = useToday();
  return listRecentEntries(entries, today);
}
