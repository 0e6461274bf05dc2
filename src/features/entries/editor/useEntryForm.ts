import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type * as v from 'valibot';

import { useEditorForm, type EditorForm } from '@/src/components/form/useEditorForm';
import { showToast } from '@/src/components/overlays/Toast';
import type { Draft, Entry } from '@/src/domain/records';
import { saveRecord, useEntitlement } from '@/src/stores/records';
import { TrialLimitError } from '@/src/sync/errors';

import type { EntryValues } from './entryValues';

interface EntryFormOptions<Values, Output> {
  initialValues: Values;
  schema: v.GenericSchema<unknown, Output>;
  buildEntry: (output: Output) => Draft<Entry>;
}

/** A form that saves an entry. At the trial limit it opens Subscription, and saves after a purchase. */
export function useEntryForm<Values extends EntryValues, Output>({
  initialValues,
  schema,
  buildEntry,
}: EntryFormOptions<Values, Output>): EditorForm<Values> {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isSubscribed = useEntitlement().status === 'active';
  const [isBlocked, setIsBlocked] = useState(false);

  function handleSaveError(error: unknown): false {
    if (!(error instanceof TrialLimitError)) throw error;
    setIsBlocked(true);
    router.push('/subscription');
    return false;
  }

  const form = useEditorForm({
    initialValues,
    schema,
    onSave: (output) => {
      const entry = buildEntry(output);
      return saveRecord('entries', entry).then(
        () => showToast(t(`entries.editor.saved.${entry.type}`)),
        handleSaveError,
      );
    },
  });

  // Saving closes the top screen, so it waits until Subscription has been left.
  const canResumeSave = isBlocked && isSubscribed && isFocused;
  const resumeSave = useEffectEvent(form.submit);
  useEffect(() => {
    if (canResumeSave) void resumeSave();
  }, [canResumeSave]);

  if (!isBlocked || isSubscribed) return form;
  return {
    ...form,
    isDirty: true,
    saveErrorMessage: form.saveErrorMessage ?? t('entries.editor.trialLimit'),
  };
}
