import { useState } from 'react';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';

export interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  onPress: () => unknown;
}

interface ActionDialogProps extends DialogProps {
  actions: DialogAction[];
  /** Null leaves the button out. */
  cancelLabel?: string | null;
}

/** A question with buttons. It closes when the chosen action succeeds, and shows the failure otherwise. */
export function ActionDialog({
  actions,
  cancelLabel = 'Cancel',
  ...dialogProps
}: ActionDialogProps) {
  const { closeDialog } = useDialog();
  const { runAction, isBusy, failureMessage } = useAction();
  const [selectedLabel, setSelectedLabel] = useState<string>();

  const selectAction = ({ label, onPress }: DialogAction) =>
    runAction(async () => {
      setSelectedLabel(label);
      await onPress();
      closeDialog();
    });

  return (
    <Dialog {...dialogProps}>
      <ErrorText message={failureMessage} />
      {actions.map((action) => (
        <Button
          key={action.label}
          label={action.label}
          variant={action.variant}
          isBusy={isBusy && action.label === selectedLabel}
          isDisabled={isBusy}
          onPress={() => selectAction(action)}
        />
      ))}
      {cancelLabel && (
        <Button
          label={cancelLabel}
          variant="secondary"
          isDisabled={isBusy}
          onPress={closeDialog}
        />
      )}
    </Dialog>
  );
}
