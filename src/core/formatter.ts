import { useSyncExternalStore } from 'react';

import { countDaysBetween, formatDay, getToday, getYear, type Day, type DayStyle } from './dates';
import { formatDecimal, formatDecimalInput, formatMoney, type DecimalValue } from './decimal';
import { getLanguage, i18n } from './i18n/i18n';
import type { Language } from './language';

const TRANSLATED_UNIT_PATTERN = /pcs|lOrKg|mlOrG|box|hours/;
const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

type TranslatedUnit = 'pcs' | 'lOrKg' | 'mlOrG' | 'box' | 'hours';

/** Numbers, units and dates as text in one language. */
export interface Formatter {
  language: Language;
  formatNumber: (value: DecimalValue, maxFractionDigits?: number) => string;
  formatInput: (value: DecimalValue | null | undefined) => string;
  formatMoney: (value: DecimalValue) => string;
  /** Turns a wire unit into its label: "ml/100m2" becomes "ml/100 m²". */
  formatUnit: (unit: string) => string;
  formatQuantity: (value: DecimalValue, unit: string, maxFractionDigits?: number) => string;
  formatDay: (day: Day, style: DayStyle) => string;
  /** Returns "Dziś", "Jutro" or "Wczoraj", and null for any other day. */
  formatRelativeDay: (day: Day, today?: Day) => string | null;
  /** Returns "Dziś, 13 maja", "2 maja" or, in another year, "2 maja 2026". */
  formatFriendlyDay: (day: Day, today?: Day) => string;
}

function createFormatter(language: Language): Formatter {
  const t = i18n.getFixedT(language);

  function formatUnit(unit: string): string {
    return unit
      .replace(TRANSLATED_UNIT_PATTERN, (name) => t(`common.units.${name as TranslatedUnit}`))
      .replace('/100', '/100\u00a0')
      .replace('m2', 'm²')
      .replace('m3', 'm³');
  }

  function formatRelativeDay(day: Day, today: Day = getToday()): string | null {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, day) + 1];
    return key ? t(`common.days.${key}`) : null;
  }

  return {
    language,
    formatUnit,
    formatRelativeDay,
    formatNumber: (value, maxFractionDigits) => formatDecimal(value, language, maxFractionDigits),
    formatInput: (value) => formatDecimalInput(value, language),
    formatMoney: (value) => formatMoney(value, language),
    formatQuantity: (value, unit, maxFractionDigits) =>
      `${formatDecimal(value, language, maxFractionDigits)}\u00a0${formatUnit(unit)}`,
    formatDay: (day, style) => formatDay(day, style, language),
    formatFriendlyDay: (day, today = getToday()) => {
      const dayText = formatDay(
        day,
        getYear(day) === getYear(today) ? 'dayMonth' : 'full',
        language,
      );
      const relativeDay = formatRelativeDay(day, today);
      return relativeDay ? `${relativeDay}, ${dayText}` : dayText;
    },
  };
}

const FORMATTERS: Record<Language, Formatter> = {
  pl: createFormatter('pl'),
  en: createFormatter('en'),
};

export function getFormatter(language: Language): Formatter {
  return FORMATTERS[language];
}

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

export function useFormatter(): Formatter {
  return getFormatter(useSyncExternalStore(subscribeToLanguage, getLanguage));
}
