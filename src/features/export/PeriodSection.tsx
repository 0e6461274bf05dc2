import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/src/components/Chip';
import { DateField } from '@/src/components/form/DateField';
import { FieldRow } from '@/src/components/form/FieldRow';
import { Section } from '@/src/components/layout/Section';
import { getYear, type Day } from '@/src/core/dates';

export interface Period {
  fromDay: Day;
  toDay: Day;
}

interface PeriodSectionProps {
  currentYear: number;
  value: Period;
  onChange: (period: Period) => void;
}

export function getSeasonPeriod(year: number): Period {
  return { fromDay: `${year}-01-01`, toDay: `${year}-12-31` };
}

export function PeriodSection({ currentYear, value, onChange }: PeriodSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(false);

  function chooseSeason(year: number): void {
    setIsCustom(false);
    onChange(getSeasonPeriod(year));
  }

  return (
    <Section title={t('exporting.period.title')}>
      <View role="radiogroup" aria-label={t('exporting.period.title')}>
        <ChipRow>
          {[currentYear, currentYear - 1].map((year) => (
            <Chip
              key={year}
              role="radio"
              label={t('exporting.period.season', { year })}
              isSelected={!isCustom && getYear(value.fromDay) === year}
              onPress={() => chooseSeason(year)}
            />
          ))}
          <Chip
            role="radio"
            label={t('exporting.period.custom')}
            isSelected={isCustom}
            onPress={() => setIsCustom(true)}
          />
        </ChipRow>
      </View>
      {isCustom && (
        <FieldRow minWidth={150}>
          <DateField
            isCompact
            label={t('exporting.period.from')}
            value={value.fromDay}
            onChange={(fromDay) => onChange({ ...value, fromDay })}
          />
          <DateField
            isCompact
            label={t('exporting.period.to')}
            value={value.toDay}
            error={value.toDay < value.fromDay ? t('exporting.period.reversed') : undefined}
            onChange={(toDay) => onChange({ ...value, toDay })}
          />
        </FieldRow>
      )}
    </Section>
  );
}
