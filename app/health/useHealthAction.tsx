import { ActionDialog } from '@/components/ui/ActionDialog';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';

/** An action whose failure is shown in a dialog. */
export function useHealthAction(failureTitle: string) {
  const { showDialog } = useDialog();
  return useAction((message) =>
    showDialog(
      <ActionDialog
        icon="heart-off-outline"
        tone="error"
        title={failureTitle}
        message={message}
        actions={[]}
        cancelLabel="Close"
      />,
    ),
  );
}
