import { ActionDialog } from '@/components/ui/ActionDialog';
import type { IconName } from '@/components/ui/Icon';
import { useDialog } from '@/hooks/useDialog';

interface FailureDialogOptions {
  title: string;
  icon?: IconName;
  cancelLabel?: string;
}

/** Returns an `onFailure` for `useAction`, for a control with no room for a message. */
export function useFailureDialog(options: FailureDialogOptions) {
  const { showDialog } = useDialog();
  return (message: string) =>
    showDialog(
      <ActionDialog
        icon="alert-circle-outline"
        tone="error"
        cancelLabel="Close"
        {...options}
        message={message}
        actions={[]}
      />,
    );
}
