import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/Badge';
import { DateField, TimeField } from '@/src/components/form/DateField';
import { FieldRow } from '@/src/components/form/FieldRow';
import type { EditorForm } from '@/src/components/form/useEditorForm';
import { Notice } from '@/src/components/Notice';
import { Segments } from '@/src/components/Segments';
import { useToday } from '@/src/components/useToday';
import type { Day } from '@/src/core/dates';
import type { Draft, Entry, EntryStatus } from '@/src/domain/records';
import { ReminderField } from '@/src/features/reminders/ReminderField';

import { useEntrySettings } from '../useEntrySettings';
import {
  getStatusChanges,
  getWallClockChanges,
  resolveEntryDate,
  type EntryValues,
} from './entryValues';

interface ScheduleFieldsProps {
  form: EditorForm<EntryValues>;
  draft: Draft<Entry>;
  isNew: boolean;
}

const EDITABLE_STATUSES = ['done', 'planned'] as const;

/** Status, date, time and, for a plan, its reminder. */
export function ScheduleFields({ form, draft, isNew }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { reminderLeadMin } = useEntrySettings();
  const { status, day, time, reminderAt } = form.values;
  const { date, utcOffsetMinutes } = resolveEntryDate(draft, { day, time });
  const isPlainNote =
    draft.type === 'note' && draft.status === 'done' && status === 'done' && day <= today;

  function changeStatus(newStatus: EntryStatus): void {
    if (newStatus !== status)
      form.setValues(getStatusChanges(draft, { day, time }, newStatus, reminderLeadMin));
  }

  function changeDay(newDay: Day): void {
    const wallClock = { day: newDay, time };
    const becomesPlan = isNew && status === 'done' && newDay > today;
    form.setValues({
      ...getWallClockChanges(draft, form.values, wallClock),
      ...(becomesPlan && getStatusChanges(draft, wallClock, 'planned', reminderLeadMin)),
    });
  }

  return (
    <>
      {status === 'cancelled' && (
        <Badge icon={Ban} label={t(`entries.statuses.${draft.type}.cancelled`)} />
      )}
      {status !== 'cancelled' && !isPlainNote && (
        <Segments
          label={t('entries.fields.status')}
          options={EDITABLE_STATUSES.map((value) => ({
            value,
            label: t(`entries.statuses.${draft.type}.${value}`),
          }))}
          value={status}
          onChange={changeStatus}
        />
      )}
      <FieldRow weights={[8, 1]}>
        <DateField label={t('entries.fields.day')} value={day} onChange={changeDay} />
        <TimeField
          label={t('entries.fields.time')}
          value={time}
          onChange={(newTime) =>
            form.setValues(getWallClockChanges(draft, form.values, { day, time: newTime }))
          }
        />
      </FieldRow>
      {status === 'done' && day > today && <Notice message={t('entries.editor.doneInFuture')} />}
      {status === 'planned' && (
        <ReminderField
          entryInstant={date}
          utcOffsetMinutes={utcOffsetMinutes}
          reminderAt={reminderAt}
          onChange={(newReminderAt) => form.setValue('reminderAt', newReminderAt)}
        />
      )}
    </>
  );
}
