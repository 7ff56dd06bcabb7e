import type { IconName } from '@/components/ui/Icon';
import type { StatusText } from '@/components/ui/Notice';
import { formatCount } from '@/lib/text/quantities';
import type { ProviderId, SessionEndCause } from '@/types/account';
import type { BackupStatus } from '@/types/backup';

export const PROVIDERS: Record<ProviderId, { name: string; icon: IconName }> = {
  'apple.com': { name: 'Apple', icon: 'apple' },
  'google.com': { name: 'Google', icon: 'google' },
};

export const SESSION_END_TEXTS: Record<SessionEndCause, StatusText> = {
  accountDeleted: {
    icon: 'account-off-outline',
    tone: 'warning',
    title: 'Your account was deleted',
    message:
      'It was deleted from another phone, along with its backup. The rides on this phone may be the only copy left.',
  },
  unauthenticated: {
    icon: 'account-off-outline',
    tone: 'warning',
    title: 'You’ve been signed out',
    message:
      'Sign in again in Settings to resume your backup. If the account was deleted from another phone, the rides on this one may be the only copy left.',
  },
};

export const RUNNING_DELETION_TEXT: StatusText = {
  icon: 'cloud-sync-outline',
  tone: 'accent',
  title: 'Deleting from the server',
  message:
    'This phone is erased. A long history takes the server a few minutes. Keep Wheelwake installed until it’s done.',
};

export const PENDING_DELETION_TEXT: StatusText = {
  icon: 'cloud-alert-outline',
  tone: 'warning',
  title: 'Deletion not confirmed yet',
  message:
    'This phone is erased, but the server’s reply didn’t arrive. Keep Wheelwake installed: it finishes the job when you next open it with a connection.',
};

const countUnsavedRides = (status: BackupStatus) =>
  status.waitingRideCount + status.refusedRideCount;

/** "1 ride is" or "2 rides are". */
const formatRideSubject = (rideCount: number) =>
  `${formatCount(rideCount, 'ride')} ${rideCount === 1 ? 'is' : 'are'}`;

function describeRemainingWork(status: BackupStatus): string {
  const { pendingDownloadCount, otherChangeCount } = status;
  const unsavedCount = countUnsavedRides(status);
  return [
    unsavedCount > 0 && `${formatRideSubject(unsavedCount)} not backed up.`,
    otherChangeCount > 0 &&
      unsavedCount === 0 &&
      'Your latest changes are not backed up.',
    pendingDownloadCount > 0 &&
      `${formatRideSubject(pendingDownloadCount)} still to be restored.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Says "backed up" only when the last sync left nothing over. */
export function describeBackup(status: BackupStatus): StatusText {
  const { state, restoreProgress, backedUpRideCount } = status;
  const remainingWork = describeRemainingWork(status);
  const summary =
    remainingWork ||
    (backedUpRideCount > 0
      ? `${formatRideSubject(backedUpRideCount)} backed up.`
      : 'Each ride is backed up when you finish it.');
  const describeProblem = (title: string, advice: string): StatusText => ({
    icon: state === 'unreachable' ? 'cloud-off-outline' : 'cloud-alert-outline',
    tone: 'warning',
    title,
    message: `${summary} ${advice}`,
  });

  if (state === 'syncing' && restoreProgress)
    return {
      icon: 'cloud-download-outline',
      tone: 'accent',
      title: 'Restoring your rides',
      message: `${restoreProgress.restoredCount.toLocaleString('en')} of ${formatCount(restoreProgress.totalCount, 'ride')}, newest first.`,
    };
  // Not a fault: this is the state between a sign-in or launch and the first sync.
  if (state === 'stopped')
    return {
      icon: 'cloud-sync-outline',
      tone: 'accent',
      title: 'Backup is waiting',
      message: status.uid ? summary : 'Nothing is being sent right now.',
    };
  if (state === 'unreachable')
    return describeProblem(
      'Can’t reach your backup',
      'Wheelwake tries again when there is a connection.',
    );
  if (state !== 'idle' && state !== 'syncing')
    return describeProblem(
      'Backup has stopped',
      state === 'failed'
        ? 'Check that your phone has free storage.'
        : 'Your rides are still on this phone. If this lasts, update Wheelwake.',
    );
  if (state === 'idle' && status.refusedRideCount > 0)
    return describeProblem(
      'Backup is incomplete',
      'The server refused the upload. Wheelwake keeps trying. Export your rides for a copy meanwhile.',
    );
  if (state === 'idle' && status.unreadableCount > 0)
    return describeProblem(
      'Restore is incomplete',
      `${formatCount(status.unreadableCount, 'item')} in your backup couldn’t be read. Try updating Wheelwake.`,
    );
  if (state === 'syncing' || remainingWork)
    return {
      icon: 'cloud-sync-outline',
      tone: 'accent',
      title: remainingWork ? 'Backing up' : 'Checking your backup',
      message: summary,
    };
  return {
    icon: 'cloud-check-outline',
    tone: 'success',
    title: 'Backup is up to date',
    message: summary,
  };
}

export function describeOtherAccountRides({
  uid,
  otherAccountRideCount,
}: BackupStatus): string | undefined {
  if (uid === null || otherAccountRideCount === 0) return undefined;
  return `${formatRideSubject(otherAccountRideCount)} from another account, and won’t be backed up to this one.`;
}

/** Null unless the backup has rides that an export would lack. */
export function describePartialExport({
  pendingDownloadCount,
}: BackupStatus): StatusText | null {
  if (pendingDownloadCount === 0) return null;
  return {
    icon: 'cloud-download-outline',
    tone: 'warning',
    title: 'Not all of your rides are here yet',
    message: `${formatRideSubject(pendingDownloadCount)} still to be restored. An export holds only the rides on this phone, so wait for a full copy.`,
  };
}

function describeUnsavedData(status: BackupStatus) {
  const unsavedCount = countUnsavedRides(status);
  if (unsavedCount > 0)
    return {
      hasUnsavedData: true,
      message: `${formatRideSubject(unsavedCount)} not backed up. If you remove your rides from this phone, whatever isn’t backed up is lost for good.`,
    };
  if (status.otherChangeCount > 0)
    return {
      hasUnsavedData: true,
      message:
        'This account’s rides are backed up, but your latest changes are not. Keep the rides on this phone?',
    };
  return {
    hasUnsavedData: false,
    message:
      'This account’s rides are all backed up. Keep them on this phone too?',
  };
}

export function describeSignOut(status: BackupStatus) {
  const { otherAccountRideCount } = status;
  const text = describeUnsavedData(status);
  if (otherAccountRideCount > 0)
    text.message += ` ${formatCount(otherAccountRideCount, 'ride')} from another account will stay either way.`;
  return text;
}
