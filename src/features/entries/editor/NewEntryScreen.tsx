import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getDeviceWallClock } from '@/src/core/dates';
import { getRecords, useRecord } from '@/src/stores/records';

import { useEntrySettings } from '../useEntrySettings';
import { createNewDraft, type NewEntryParams } from './createNewDraft';
import { EntryEditor } from './EntryEditor';
import type { EntryEditorProps } from './EntryEditorProps';

export function NewEntryScreen(): ReactNode {
  const params = useLocalSearchParams<NewEntryParams>();
  const { reminderLeadMin } = useEntrySettings();
  const sourceId = params.duplicateId ?? params.repeatId;
  const source = useRecord('entries', sourceId);

  function createEditorProps(): EntryEditorProps {
    const draft = createNewDraft(params, {
      ...getRecords(),
      source,
      now: getDeviceWallClock(),
      reminderLeadMin,
    });
    // Going back would show the duplicated entry or the calculator, where the new entry is not listed.
    const leadsToJournal = Boolean(params.duplicateId ?? params.prefill);
    return {
      draft,
      original: null,
      onSaved: leadsToJournal ? () => router.dismissTo('/') : undefined,
    };
  }

  return <EntryEditor createEditorProps={sourceId && !source ? null : createEditorProps} />;
}
