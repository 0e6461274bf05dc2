import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Entry } from '@/src/domain/records';
import { canChangeStatus, markEntryDone } from '@/src/domain/treatments/transitions';
import { useRecord } from '@/src/stores/records';

import { EntryEditor } from './EntryEditor';
import type { EntryEditorProps } from './EntryEditorProps';

/** With `status=done` a plan opens as done, for the user to enter its true date. */
export function EditEntryScreen(): ReactNode {
  const { id, status } = useLocalSearchParams<{ id: string; status?: string }>();
  const entry = useRecord('entries', id);

  function createEditorProps(original: Entry): EntryEditorProps {
    const opensAsDone = status === 'done' && canChangeStatus(original.status, 'done');
    return { original, draft: opensAsDone ? markEntryDone(original) : original };
  }

  return <EntryEditor key={id} createEditorProps={entry ? () => createEditorProps(entry) : null} />;
}
