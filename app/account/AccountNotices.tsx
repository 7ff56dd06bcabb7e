import {
  PENDING_DELETION_TEXT,
  RUNNING_DELETION_TEXT,
  SESSION_END_TEXTS,
} from '@/app/account/accountTexts';
import { ConflictDialog, useConflict } from '@/app/account/ConflictDialog';
import { SessionEndDialog } from '@/app/account/SignOutDialogs';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import type { SessionEndCause } from '@/types/account';

/** Renders nothing unless the event has a conflict. */
export function ConflictNotice({ eventCode }: { eventCode: string }) {
  const { showDialog } = useDialog();
  const conflict = useConflict(eventCode);
  if (!conflict) return null;
  return (
    <Notice
      icon="flag-checkered"
      tone="warning"
      title="You have two bibs"
      message={`Until you choose one, this phone can’t send your position or sharing changes for ${conflict.eventName}.`}
      action={{
        label: 'Choose a bib',
        onPress: () => showDialog(<ConflictDialog eventCode={eventCode} />),
      }}
    />
  );
}

export function SessionEndNotice({ cause }: { cause: SessionEndCause }) {
  const { showDialog } = useDialog();
  return (
    <Notice
      {...SESSION_END_TEXTS[cause]}
      action={{
        label: 'Keep or remove rides',
        onPress: () => showDialog(<SessionEndDialog cause={cause} />),
      }}
    />
  );
}

export function PendingDeletionNotice({ isRunning }: { isRunning: boolean }) {
  const { account } = useServices();
  const { runAction, isBusy, failureMessage } = useAction();
  if (isRunning) return <Notice {...RUNNING_DELETION_TEXT} />;
  return (
    <Notice
      {...PENDING_DELETION_TEXT}
      {...(failureMessage && { tone: 'error', message: failureMessage })}
      action={{
        label: 'Try now',
        isBusy,
        onPress: () => runAction(account.resumeWork),
      }}
    />
  );
}
