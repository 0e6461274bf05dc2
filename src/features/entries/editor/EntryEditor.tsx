import { useState, type ComponentType, type ReactNode } from 'react';

import type { EntryType } from '@/src/domain/records';

import { MissingEntryScreen } from '../MissingEntryScreen';
import { TreatmentEditor } from '../treatment/TreatmentEditor';
import type { EntryEditorProps } from './EntryEditorProps';
import { FieldWorkEditor } from './FieldWorkEditor';
import { HarvestEditor } from './HarvestEditor';
import { NoteEditor } from './NoteEditor';

const EDITORS: Record<EntryType, ComponentType<EntryEditorProps>> = {
  treatment: TreatmentEditor,
  fieldwork: FieldWorkEditor,
  harvest: HarvestEditor,
  note: NoteEditor,
};

/** Calls `createEditorProps` once, so that a later sync neither changes nor closes the open editor. */
export function EntryEditor({
  createEditorProps,
}: {
  createEditorProps: (() => EntryEditorProps) | null;
}): ReactNode {
  const [editorProps, setEditorProps] = useState(() => createEditorProps?.());
  // `createEditorProps` is null while the entry that it needs is absent from the store.
  if (createEditorProps && !editorProps) setEditorProps(createEditorProps());
  if (!editorProps) return <MissingEntryScreen />;
  const Editor = EDITORS[editorProps.draft.type];
  return <Editor {...editorProps} />;
}
