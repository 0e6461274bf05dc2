import { getIn, useFormik, type FormikValues } from 'formik';
import { useState } from 'react';
import * as v from 'valibot';

import { validateWithSchema } from '@/src/core/validation';

import { playSaveHaptic } from '../haptics';
import { useAsyncAction } from '../useAsyncAction';

interface EditorFormOptions<Values, Output> {
  /** Read once, at mount. */
  initialValues: Values;
  schema: v.GenericSchema<unknown, Output>;
  /** Receives the schema's output. Resolving to false keeps the editor open with no message. */
  onSave: (output: Output, values: Values) => Promise<unknown>;
  getErrorMessage?: (error: unknown) => string;
}

export interface TextBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** The part of a form that does not depend on its values. */
export interface EditorFormStatus {
  submit: () => Promise<void>;
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveErrorMessage: string | null;
  invalidSubmitCount: number;
}

export interface EditorForm<Values> extends EditorFormStatus {
  values: Values;
  /** `path` may be nested: "productLines.0.dose". */
  setValue: (path: string, value: unknown) => void;
  setValues: (changes: Partial<Values> | ((values: Values) => Partial<Values>)) => void;
  /** The message of a field that was left after typing, or of any field after a submit. */
  getError: (path: string) => string | undefined;
  /** Spread into a TextField or DecimalField. */
  bindText: (path: string) => TextBinding;
}

/** Formik state with valibot validation and a save that runs once per double tap. */
export function useEditorForm<Values extends FormikValues, Output>(
  options: EditorFormOptions<Values, Output>,
): EditorForm<Values> {
  const { schema, onSave, getErrorMessage } = options;
  const [initialValues] = useState(options.initialValues);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const [isSaved, setIsSaved] = useState(false);

  const formik = useFormik<Values>({
    initialValues,
    validateOnChange: false,
    onSubmit: async (values) => {
      if ((await onSave(v.parse(schema, values), values)) === false) return;
      playSaveHaptic();
      setIsSaved(true);
    },
  });

  // Formik validates asynchronously, which would render the form again after each keystroke.
  const errors = validateWithSchema(schema, formik.values);

  const { run, isPending, errorMessage } = useAsyncAction(async () => {
    if (isSaved) return;
    if (Object.keys(errors).length > 0) setInvalidSubmitCount((count) => count + 1);
    else await formik.submitForm();
  }, getErrorMessage);

  function getError(path: string): string | undefined {
    const error: unknown = getIn(errors, path);
    const isShown = invalidSubmitCount > 0 || getIn(formik.touched, path) === true;
    return isShown && typeof error === 'string' ? error : undefined;
  }

  function setValue(path: string, value: unknown): void {
    void formik.setFieldValue(path, value);
  }

  function bindText(path: string): TextBinding {
    const value = getIn(formik.values, path) as string;
    return {
      value,
      error: getError(path),
      onChangeText: (text) => setValue(path, text),
      onBlur: () => {
        if (value) void formik.setFieldTouched(path, true, false);
      },
    };
  }

  return {
    values: formik.values,
    setValue,
    setValues: (changes) =>
      void formik.setValues((values) => ({
        ...values,
        ...(typeof changes === 'function' ? changes(values) : changes),
      })),
    getError,
    bindText,
    submit: run,
    isDirty: formik.dirty,
    isSaving: isPending,
    isSaved,
    saveErrorMessage: errorMessage,
    invalidSubmitCount,
  };
}
