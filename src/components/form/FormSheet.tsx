import { useState, type ReactNode } from 'react';

import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';
import { Sheet } from '@/src/components/overlays/Sheet';

import { DiscardChangesDialog } from './DiscardChangesDialog';
import type { EditorFormStatus } from './useEditorForm';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  form: EditorFormStatus;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet: the save button, the save error, and the question before changes are lost. */
export function FormSheet({
  title,
  submitLabel,
  form,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const footer = (
    <>
      {form.saveErrorMessage && <Notice tone="danger" message={form.saveErrorMessage} />}
      <Button label={submitLabel} isLoading={form.isSaving} onPress={form.submit} />
    </>
  );
  return (
    <Sheet
      isOpen
      title={title}
      footer={footer}
      onClose={form.isDirty ? () => setIsDiscardDialogOpen(true) : onClose}
    >
      {children}
      <DiscardChangesDialog
        isOpen={isDiscardDialogOpen}
        onDiscard={onClose}
        onClose={() => setIsDiscardDialogOpen(false)}
      />
    </Sheet>
  );
}
