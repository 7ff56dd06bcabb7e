import {
  ConflictNotice,
  PendingDeletionNotice,
  SessionEndNotice,
} from '@/app/account/AccountNotices';
import {
  describeBackup,
  describeOtherAccountRides,
  PROVIDERS,
} from '@/app/account/accountTexts';
import { SignInButtons } from '@/app/account/SignInButtons';
import { SignOutDialog } from '@/app/account/SignOutDialogs';
import { StatusRow } from '@/app/account/StatusRow';
import { LoadErrorState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { logFailure } from '@/lib/account/accountContext';
import {
  useGetAccountStatusQuery,
  useGetBackupStatusQuery,
} from '@/lib/store/accountEndpoints';
import { formatStartTime } from '@/lib/text/time';
import type { Identity, ProviderId } from '@/types/account';
import type { BackupStatus } from '@/types/backup';

const TITLE = 'Account and backup';

function GuestGroup() {
  const { backend, signInProviders } = useServices();
  const providerIds = Object.keys(signInProviders) as ProviderId[];
  const canSignIn = backend !== null && providerIds.length > 0;
  return (
    <RowGroup title={TITLE}>
      <StatusRow
        icon="cloud-off-outline"
        tone="accent"
        title="Backup is off"
        message={
          canSignIn
            ? 'Sign in to keep your rides safe and have them on your next phone.'
            : 'This version of Wheelwake has no sign-in. Export your rides to keep a copy.'
        }
      >
        {canSignIn && <SignInButtons providerIds={providerIds} />}
      </StatusRow>
    </RowGroup>
  );
}

function SignedInGroup({
  identity,
  status,
}: {
  identity: Identity;
  status: BackupStatus;
}) {
  const { account, backup, clock } = useServices();
  const { showDialog } = useDialog();
  const { name, icon } = PROVIDERS[identity.providerId];
  const { restoreProgress, lastSyncedAt } = status;
  const lastSyncText =
    lastSyncedAt !== null &&
    `Last full sync: ${formatStartTime({
      startedAt: lastSyncedAt,
      utcOffsetMinutes: clock.getUtcOffsetMinutes(lastSyncedAt),
    })}.`;
  // A backup that failed to start ignores syncNow.
  const startSync =
    status.state === 'stopped' ? account.resumeWork : backup.syncNow;
  const footnotes = [describeOtherAccountRides(status), lastSyncText];
  return (
    <RowGroup
      title={TITLE}
      footnote={footnotes.filter(Boolean).join('\n') || undefined}
    >
      <StatusRow
        icon={icon}
        tone="accent"
        title={`Signed in with ${name}`}
        message={identity.email ?? 'Your name and email aren’t shared.'}
      />
      <StatusRow {...describeBackup(status)}>
        {restoreProgress && (
          <ProgressBar
            label="Rides restored"
            fraction={
              restoreProgress.restoredCount / restoreProgress.totalCount
            }
          />
        )}
      </StatusRow>
      <Row
        icon="sync"
        label="Sync now"
        onPress={() => void startSync().catch(logFailure)}
      />
      <Row
        icon="logout"
        label="Sign out"
        onPress={() => showDialog(<SignOutDialog initialStatus={status} />)}
      />
    </RowGroup>
  );
}

export function AccountGroup() {
  const accountQuery = useGetAccountStatusQuery();
  const backupQuery = useGetBackupStatusQuery();
  if (!accountQuery.data || !backupQuery.data) {
    const failedQuery = [accountQuery, backupQuery].find(
      ({ isError }) => isError,
    );
    return failedQuery ? (
      <LoadErrorState
        title="Your backup status couldn’t be read"
        onRetry={failedQuery.refetch}
      />
    ) : (
      <Skeleton heights={[220]} />
    );
  }

  const {
    identity,
    sessionEndCause,
    conflicts,
    isDeletionPending,
    isDeletionRunning,
  } = accountQuery.data;
  return (
    <>
      {isDeletionPending && (
        <PendingDeletionNotice isRunning={isDeletionRunning} />
      )}
      {sessionEndCause && <SessionEndNotice cause={sessionEndCause} />}
      {conflicts.map(({ eventCode }) => (
        <ConflictNotice key={eventCode} eventCode={eventCode} />
      ))}
      {identity ? (
        <SignedInGroup identity={identity} status={backupQuery.data} />
      ) : (
        <GuestGroup />
      )}
    </>
  );
}
