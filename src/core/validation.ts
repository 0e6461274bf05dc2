/** Valibot schemas for typed text, and the adapter that gives their issues to Formik. */
import { setIn, type FormikErrors } from 'formik';
import * as v from 'valibot';

import { formatDecimal, parseDecimalInput, type DecimalValue } from './decimal';
import { getLanguage, i18n } from './i18n/i18n';
import { trimToNull } from './text';

export interface DecimalLimits {
  /** Inclusive. Without it the value must be above zero. */
  min?: DecimalValue;
  max: DecimalValue;
  maxFractionDigits?: number;
}

/** The server's limits for a short text and for notes. */
export const MAX_TEXT_LENGTH = 500;
export const MAX_NOTES_LENGTH = 20_000;

const DEFAULT_MAX_FRACTION_DIGITS = 6;

function getRequiredMessage(): string {
  return i18n.t('common.validation.required');
}

function findDecimalError(text: string, limits: DecimalLimits): string | null {
  const { min, max, maxFractionDigits = DEFAULT_MAX_FRACTION_DIGITS } = limits;
  const value = parseDecimalInput(text);
  if (maxFractionDigits === 0 && !value?.isInteger()) {
    return i18n.t('common.validation.invalidInteger');
  }
  if (!value) return i18n.t('common.validation.invalidNumber');
  if (min === undefined && value.lte(0)) return i18n.t('common.validation.notPositive');
  if (min !== undefined && value.lt(min)) {
    return i18n.t('common.validation.tooSmall', { limit: formatDecimal(min, getLanguage()) });
  }
  if (value.gt(max)) {
    return i18n.t('common.validation.tooLarge', { limit: formatDecimal(max, getLanguage()) });
  }
  if (value.decimalPlaces() > maxFractionDigits) {
    return i18n.t('common.validation.tooPrecise', { limit: maxFractionDigits });
  }
  return null;
}

function createTextSchema(maxLength: number): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, () => i18n.t('common.validation.tooLong', { limit: maxLength })),
  );
}

export function createRequiredTextSchema(maxLength: number): v.GenericSchema<string, string> {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty(getRequiredMessage));
}

/** Outputs null for blank text. */
export function createOptionalTextSchema(
  maxLength: number,
): v.GenericSchema<string, string | null> {
  return v.pipe(createTextSchema(maxLength), v.transform(trimToNull));
}

/** Outputs the wire form of the number ("1 234,5" becomes "1234.5"), or null for blank text. */
export function createOptionalDecimalSchema(
  limits: DecimalLimits,
): v.GenericSchema<string, string | null> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.rawCheck(({ dataset, addIssue }) => {
      const message = dataset.typed && dataset.value && findDecimalError(dataset.value, limits);
      if (message) addIssue({ message });
    }),
    v.transform((text) => parseDecimalInput(text)?.toString() ?? null),
  );
}

export function createRequiredDecimalSchema(
  limits: DecimalLimits,
): v.GenericSchema<string, string> {
  return v.pipe(createOptionalDecimalSchema(limits), v.string(getRequiredMessage));
}

export function createOptionalIntegerSchema(
  min: number,
  max: number,
): v.GenericSchema<string, number | null> {
  return v.pipe(
    createOptionalDecimalSchema({ min, max, maxFractionDigits: 0 }),
    v.transform((text) => (text === null ? null : Number(text))),
  );
}

/** Returns the first message of each invalid field, nested as Formik expects. */
export function validateWithSchema<Values>(
  schema: v.GenericSchema,
  values: Values,
): FormikErrors<Values> {
  const { issues = [] } = v.safeParse(schema, values);
  return issues.reduceRight<FormikErrors<Values>>(
    (errors, issue) => setIn(errors, v.getDotPath(issue) ?? 'form', issue.message) as typeof errors,
    {},
  );
}
