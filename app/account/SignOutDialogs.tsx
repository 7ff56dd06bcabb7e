import { describeSignOut, SESSION_END_TEXTS } from '@/app/account/accountTexts';
import { ActionDialog, type DialogAction } from '@/components/ui/ActionDialog';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { useGetBackupStatusQuery } from '@/lib/store/accountEndpoints';
import type { SessionEndCause } from '@/types/account';
import type { BackupStatus } from '@/types/backup';

function useSignOutActions(): DialogAction[] {
  const { account } = useServices();
  return [
    {
      label: 'Keep rides on this phone',
      onPress: () => account.signOut({ shouldKeepRides: true }),
    },
    {
      label: 'Remove from this phone',
      variant: 'destructive',
      onPress: () => account.signOut({ shouldKeepRides: false }),
    },
  ];
}

export function SignOutDialog({
  initialStatus,
}: {
  initialStatus: BackupStatus;
}) {
  const { data: status = initialStatus } = useGetBackupStatusQuery();
  const { hasUnsavedData, message } = describeSignOut(status);
  return (
    <ActionDialog
      icon="logout"
      tone={hasUnsavedData ? 'warning' : 'accent'}
      title="Sign out?"
      message={message}
      actions={useSignOutActions()}
    />
  );
}

/** It appears unasked, and the rides may be the only copy, so one stray tap must not remove them. */
export function SessionEndDialog({ cause }: { cause: SessionEndCause }) {
  const { showDialog } = useDialog();
  const [keepAction, removeAction] = useSignOutActions();
  const confirmRemoval = () =>
    showDialog(
      <ActionDialog
        icon="delete-forever-outline"
        tone="error"
        title="Remove these rides?"
        message="Any ride that isn’t in a backup or an export is lost for good."
        actions={[{ ...removeAction, label: 'Remove rides' }, keepAction]}
        cancelLabel={null}
      />,
    );
  return (
    <ActionDialog
      {...SESSION_END_TEXTS[cause]}
      actions={[
        keepAction,
        { ...removeAction, variant: 'secondary', onPress: confirmRemoval },
      ]}
      cancelLabel={null}
    />
  );
}
