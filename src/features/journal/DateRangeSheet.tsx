import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { DateField } from '@/src/components/form/DateField';
import { FieldRow } from '@/src/components/form/FieldRow';
import { OptionRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { useToday } from '@/src/components/useToday';
import { getYear } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';

import { findDatePreset, listDatePresets, type DateRange } from './dateRanges';
import { FilterSheetFooter } from './FilterSheetFooter';

interface DateRangeSheetProps {
  range: DateRange;
  resultCount: number;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  range,
  resultCount,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const today = useToday();
  const { fromDay, toDay } = range;
  const presets = listDatePresets(today, language);
  const matchingPreset = findDatePreset(presets, range);
  const [isCustom, setIsCustom] = useState(fromDay !== null && !matchingPreset);

  function selectRange(selectedRange: DateRange): void {
    setIsCustom(false);
    onChange(selectedRange);
  }

  function selectCustomRange(): void {
    setIsCustom(true);
    if (!fromDay) onChange({ fromDay: `${getYear(today)}-01-01`, toDay: today });
  }

  return (
    <Sheet
      isOpen
      title={t('journal.dates.title')}
      footer={
        <FilterSheetFooter
          resultCount={resultCount}
          onClear={fromDay ? () => selectRange({ fromDay: null, toDay: null }) : undefined}
          onClose={onClose}
        />
      }
      onClose={onClose}
    >
      <RowCard>
        {presets.map((preset) => (
          <OptionRow
            key={preset.label}
            title={preset.label}
            isSelected={!isCustom && preset === matchingPreset}
            onPress={() => selectRange(preset.range)}
          />
        ))}
        <OptionRow
          title={t('journal.dates.custom')}
          isSelected={isCustom}
          onPress={selectCustomRange}
        />
      </RowCard>
      {isCustom && fromDay && toDay && (
        // Moving one end past the other moves both, so the range is never reversed.
        <FieldRow minWidth={140}>
          <DateField
            isCompact
            label={t('journal.dates.from')}
            value={fromDay}
            onChange={(day) => onChange({ fromDay: day, toDay: day > toDay ? day : toDay })}
          />
          <DateField
            isCompact
            label={t('journal.dates.to')}
            value={toDay}
            onChange={(day) => onChange({ fromDay: day < fromDay ? day : fromDay, toDay: day })}
          />
        </FieldRow>
      )}
    </Sheet>
  );
}
