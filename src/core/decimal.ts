import BaseDecimal from 'decimal.js';

import type { Language } from './language';

/** decimal.js configured so that `toString()` never uses exponent notation. */
export const Decimal = BaseDecimal.clone({ precision: 40, toExpNeg: -60, toExpPos: 60 });
export type Decimal = BaseDecimal;
export type DecimalValue = BaseDecimal.Value;

const DECIMAL_INPUT_PATTERN = /^[-+]?(?:(?:\d{1,3}(?:\s\d{3})+|\d+)(?:[.,]\d*)?|[.,]\d+)$/;
const DECIMAL_SEPARATORS: Record<Language, string> = { pl: ',', en: '.' };
const NO_BREAK_SPACE = '\u00a0';
const MIN_SIGNIFICANT_DIGITS = 2;

/** Parses typed text with a decimal comma or point and spaces between thousands; null if invalid. */
export function parseDecimalInput(text: string): Decimal | null {
  const trimmedText = text.trim().replace('−', '-');
  if (!DECIMAL_INPUT_PATTERN.test(trimmedText)) return null;
  return new Decimal(trimmedText.replace(/\s/g, '').replace(',', '.'));
}

/** Returns the unrounded text of a form field, or '' for a missing value. */
export function formatDecimalInput(
  value: DecimalValue | null | undefined,
  language: Language,
): string {
  if (value === null || value === undefined) return '';
  return new Decimal(value).toString().replace('.', DECIMAL_SEPARATORS[language]);
}

function localizeDigits(digits: string, language: Language, minGroupedLength: number): string {
  const [integerPart = '', fractionPart] = digits.split('.');
  const groupedPart =
    integerPart.replace('-', '').length >= minGroupedLength
      ? integerPart.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE)
      : integerPart;
  return fractionPart ? groupedPart + DECIMAL_SEPARATORS[language] + fractionPart : groupedPart;
}

/** Rounds for display. A small value keeps two significant digits, so it never becomes zero. */
export function formatDecimal(
  value: DecimalValue,
  language: Language,
  maxFractionDigits = 3,
): string {
  const decimal = new Decimal(value);
  const fractionDigits = Math.max(maxFractionDigits, MIN_SIGNIFICANT_DIGITS - 1 - decimal.e);
  const isBelowOne = decimal.e < 0;
  const rounded = decimal.toDecimalPlaces(isBelowOne ? fractionDigits : maxFractionDigits);
  return localizeDigits(rounded.toString(), language, 5);
}

/** Formats PLN as "1 234,50 zł", or "150 zł" for a whole amount. */
export function formatMoney(value: DecimalValue, language: Language): string {
  const rounded = new Decimal(value).toDecimalPlaces(2);
  const digits = rounded.toFixed(rounded.isInteger() ? 0 : 2);
  return `${localizeDigits(digits, language, 4)}${NO_BREAK_SPACE}zł`;
}

export function sumDecimals(values: readonly DecimalValue[]): Decimal {
  return values.reduce<Decimal>((sum, value) => sum.plus(value), new Decimal(0));
}
