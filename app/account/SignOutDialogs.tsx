import { describeSignOut, SESSION_END_TEXTS } from '@/app/account/accountTexts';
import { ActionDialog, type DialogAction } from '@/components/ui/ActionDialog';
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

export function SessionEndDialog({ cause }: { cause: SessionEndCause }) {
  return (
    <ActionDialog
      {...SESSION_END_TEXTS[cause]}
      actions={useSignOutActions()}
      cancelLabel={null}
    />
  );
}
