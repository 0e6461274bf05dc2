import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, TimeField } from '@/src/components/form/DateField';
import { FieldRow } from '@/src/components/form/FieldRow';
import { SelectField } from '@/src/components/form/SelectField';
import { Column } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import {
  getDefaultReminderAt,
  getLeadMinutes,
  getReminderWallClock,
  toReminderAt,
} from '@/src/domain/reminders';
import { useServices } from '@/src/services/Services';

import { formatLead, LEAD_MINUTE_OPTIONS } from './reminderLead';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';

interface ReminderFieldProps {
  entryInstant: string;
  utcOffsetMinutes: number;
  reminderAt: string | null;
  onChange: (reminderAt: string | null) => unknown;
}

const NO_REMINDER = 'none';
const CUSTOM_TIME = 'custom';

/** Offers the usual leads, and any other date and time. */
export function ReminderField({
  entryInstant,
  utcOffsetMinutes,
  reminderAt,
  onChange,
}: ReminderFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatFriendlyDay } = useFormatter();
  const { reminders } = useServices();
  const [openedAtMs] = useState(Date.now);
  const [isCustomChosen, setIsCustomChosen] = useState(false);

  function selectOption(option: string): void {
    setIsCustomChosen(option === CUSTOM_TIME);
    if (option === NO_REMINDER) onChange(null);
    else if (option === CUSTOM_TIME) onChange(reminderAt ?? entryInstant);
    else onChange(getDefaultReminderAt(entryInstant, Number(option)));
  }

  const selectProps = {
    label: t('reminders.label'),
    onChange: selectOption,
    options: [
      { value: NO_REMINDER, label: t('reminders.none') },
      ...LEAD_MINUTE_OPTIONS.map((lead) => ({ value: String(lead), label: formatLead(lead, t) })),
      { value: CUSTOM_TIME, label: t('reminders.custom') },
    ],
  };
  if (!reminderAt) {
    return (
      <Column gap="sm">
        <SelectField {...selectProps} value={NO_REMINDER} />
      </Column>
    );
  }

  const entry = { date: entryInstant, utcOffsetMinutes };
  const { day, time } = getReminderWallClock(reminderAt, entry);
  const leadMinutes = getLeadMinutes(entryInstant, reminderAt);
  const isCustom = isCustomChosen || !LEAD_MINUTE_OPTIONS.includes(leadMinutes);
  const isPast = Date.parse(reminderAt) <= openedAtMs;

  return (
    <Column gap="sm">
      <SelectField
        {...selectProps}
        value={isCustom ? CUSTOM_TIME : String(leadMinutes)}
        hint={isCustom ? undefined : `${formatFriendlyDay(day)}, ${time}`}
      />
      {isCustom && (
        <FieldRow weights={[3, 1]} minWidth={128}>
          <DateField
            label={t('reminders.day')}
            value={day}
            onChange={(newDay) => onChange(toReminderAt({ day: newDay, time }, entry))}
          />
          <TimeField
            label={t('reminders.time')}
            value={time}
            onChange={(newTime) => onChange(toReminderAt({ day, time: newTime }, entry))}
          />
        </FieldRow>
      )}
      {isPast && <Notice tone="warning" message={t('reminders.past')} />}
      {!isPast && leadMinutes < 0 && <Notice tone="warning" message={t('reminders.afterStart')} />}
      {!isPast && <ReminderPermissionNotice />}
      {!isPast && !reminders && <Text variant="secondary">{t('reminders.phoneOnly')}</Text>}
    </Column>
  );
}
