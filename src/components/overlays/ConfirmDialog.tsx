import type { ReactNode } from 'react';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { useAsyncAction } from '../useAsyncAction';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  isOpen: boolean;
  /** Names the record: "Usunąć pole „Sad za domem”?" */
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog calls `onClose` when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  return props.isOpen ? <OpenConfirmDialog {...props} /> : null;
}

function OpenConfirmDialog({
  confirmLabel,
  isDestructive = true,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { run, isPending, errorMessage } = useAsyncAction(async () => {
    await onConfirm();
    dialogProps.onClose();
  });
  return (
    <Dialog {...dialogProps}>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isPending}
        onPress={run}
      />
    </Dialog>
  );
}
