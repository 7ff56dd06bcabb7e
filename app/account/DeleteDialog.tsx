import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  PENDING_DELETION_TEXT,
  RUNNING_DELETION_TEXT,
} from '@/app/account/accountTexts';
import { ActionDialog } from '@/components/ui/ActionDialog';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { logFailure } from '@/lib/account/accountContext';
import { normalizeCode } from '@/lib/contracts/typedText';
import {
  resetTransfer,
  selectExportProgress,
  selectImportProgress,
} from '@/lib/store/transferSlice';
import type { AccountStatus } from '@/types/account';

const CONFIRMATION_WORD = 'DELETE';

export const DELETION_TEXTS = {
  account: {
    label: 'Delete account and all rides',
    warning:
      'This erases your account, rides, settings and events from this phone and from the server. Your share links stop working. It can’t be undone.',
    result: {
      title: 'Account deleted',
      message: 'Your rides are gone from this phone and from the server.',
    },
  },
  guest: {
    label: 'Delete all rides',
    warning:
      'This erases every ride and your settings from this phone. It also takes you out of your events, and your share links stop working. It can’t be undone.',
    result: {
      title: 'All rides deleted',
      message: 'Your log is empty, and you are in no event.',
    },
  },
};

/** Follows the service itself: the cached status can still be the one from before the deletion. */
function DeletionResultDialog({
  initialStatus,
  successText,
}: {
  initialStatus: AccountStatus;
  successText: typeof DELETION_TEXTS.guest.result;
}) {
  const { account } = useServices();
  const [status, setStatus] = useState(initialStatus);
  useEffect(() => {
    const refreshStatus = () =>
      void account.getStatus().then(setStatus, logFailure);
    refreshStatus();
    return account.subscribe(refreshStatus);
  }, [account]);
  const pendingText = status.isDeletionRunning
    ? RUNNING_DELETION_TEXT
    : PENDING_DELETION_TEXT;
  return (
    <ActionDialog
      icon="check"
      tone="success"
      {...(status.isDeletionPending ? pendingText : successText)}
      actions={[]}
      cancelLabel="Close"
    />
  );
}

export function DeleteDialog({
  texts,
}: {
  texts: typeof DELETION_TEXTS.guest;
}) {
  const { account } = useServices();
  const dispatch = useDispatch();
  const { showDialog, closeDialog } = useDialog();
  const { runAction, isBusy, failureMessage } = useAction();
  const [text, setText] = useState('');
  // Either would write rides or files after the erasure.
  const hasRunningTransfer = [
    useSelector(selectImportProgress),
    useSelector(selectExportProgress),
  ].some((progress) => progress?.status === 'running');
  const canDelete =
    normalizeCode(text) === CONFIRMATION_WORD && !hasRunningTransfer;

  const deleteAllData = () =>
    runAction(async () => {
      await account.deleteAllData();
      dispatch(resetTransfer('import'));
      dispatch(resetTransfer('export'));
      showDialog(
        <DeletionResultDialog
          initialStatus={await account.getStatus()}
          successText={texts.result}
        />,
      );
    });

  return (
    <Dialog
      icon="delete-forever-outline"
      tone="error"
      title={`${texts.label}?`}
      message={texts.warning}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        readOnly={isBusy}
        value={text}
        errorMessage={
          hasRunningTransfer
            ? 'Wait for your import or export to finish, or cancel it.'
            : failureMessage
        }
        onChangeText={setText}
      />
      <Button
        label="Delete for good"
        variant="destructive"
        isBusy={isBusy}
        isDisabled={!canDelete}
        onPress={deleteAllData}
      />
      <Button
        label="Cancel"
        variant="secondary"
        isDisabled={isBusy}
        onPress={closeDialog}
      />
    </Dialog>
  );
}
