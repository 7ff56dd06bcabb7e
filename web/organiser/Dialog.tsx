import { useId, useState, type ComponentProps, type ReactNode } from 'react';

import { Button } from '@/web/shared/Button';
import { ErrorText } from '@/web/shared/Field';
import { useAsyncAction } from '@/web/shared/useAsyncAction';

interface DialogProps {
  title: string;
  message: string;
  cancelLabel?: string;
  onCancel: () => void;
  children: ReactNode;
}

function showModal(dialog: HTMLDialogElement) {
  dialog.showModal();
  // Closing, unlike removal, returns the focus to where it was.
  return () => dialog.close();
}

export function Dialog({
  title,
  message,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps) {
  const titleId = useId();
  return (
    <dialog
      className="card"
      ref={showModal}
      aria-labelledby={titleId}
      onCancel={onCancel}
    >
      {/* The title takes the first focus, so that a repeated Enter confirms nothing. */}
      <h2 id={titleId} tabIndex={-1}>
        {title}
      </h2>
      <p>{message}</p>
      {children}
      <Button variant="secondary" label={cancelLabel} onClick={onCancel} />
    </dialog>
  );
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
}

function ConfirmDialog({
  confirmLabel,
  onConfirm,
  onClose,
  ...texts
}: Confirmation & { onClose: () => void }) {
  const { runAction, isBusy, failureMessage } = useAsyncAction();
  return (
    <Dialog {...texts} onCancel={onClose}>
      <ErrorText message={failureMessage} />
      <Button
        variant="destructive"
        label={confirmLabel}
        isBusy={isBusy}
        onClick={() => runAction(() => onConfirm().then(onClose))}
      />
    </Dialog>
  );
}

/** A button whose action cannot be undone, and so asks first. */
export function ConfirmButton({
  button,
  ...confirmation
}: Confirmation & { button: ComponentProps<typeof Button> }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" {...button} onClick={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmDialog {...confirmation} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
