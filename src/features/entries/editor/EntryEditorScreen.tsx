import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/src/components/form/EditorScreen';
import type { EditorForm } from '@/src/components/form/useEditorForm';

import type { EntryEditorProps } from './EntryEditorProps';
import type { EntryValues } from './entryValues';
import { ScheduleFields } from './ScheduleFields';

interface EntryEditorScreenProps extends EntryEditorProps {
  form: EditorForm<EntryValues>;
  summary?: string;
  children: ReactNode;
}

/** The frame of the four editors: title, status, date and reminder, and the save button. */
export function EntryEditorScreen({
  draft,
  original,
  onSaved,
  form,
  summary,
  children,
}: EntryEditorScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EditorScreen
      title={t(`entries.editor.${original ? 'editTitles' : 'newTitles'}.${draft.type}`)}
      submitLabel={t(`entries.editor.save.${draft.type}`)}
      form={form}
      summary={summary}
      onSaved={onSaved}
    >
      <ScheduleFields form={form} draft={draft} isNew={!original} />
      {children}
    </EditorScreen>
  );
}
