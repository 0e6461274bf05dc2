import { getIn } from 'formik';

import type { EditorForm, TextBinding } from '@/src/components/form/useEditorForm';
import { validateWithSchema } from '@/src/core/validation';

import { calculatorSchema, type CalculatorValues } from './calculatorForm';

// "0" and "0," are invalid, but they start a valid number.
const NUMBER_PREFIX_PATTERN = /^[0.,\s]*$/;

/** Shows a field's error while typing, because an invalid value hides the results at once. */
export function bindLiveText(form: EditorForm<CalculatorValues>, path: string): TextBinding {
  const binding = form.bindText(path);
  if (NUMBER_PREFIX_PATTERN.test(binding.value)) return binding;
  const errors = validateWithSchema(calculatorSchema, form.values);
  return { ...binding, error: getIn(errors, path) as string | undefined };
}
