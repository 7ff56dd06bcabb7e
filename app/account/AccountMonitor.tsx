import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ConflictDialog } from '@/app/account/ConflictDialog';
import { SessionEndDialog } from '@/app/account/SignOutDialogs';
import { subscribeToForeground } from '@/hooks/appState';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { logFailure } from '@/lib/account/accountContext';
import { useGetAccountStatusQuery } from '@/lib/store/accountEndpoints';
import { api } from '@/lib/store/api';
import { selectHasActiveRide } from '@/lib/store/recordingSlice';

/** Resumes the account's stored work, and asks its questions on any screen, but never during a ride. */
export function AccountMonitor() {
  const { account, network } = useServices();
  const dispatch = useDispatch();
  const { showDialog } = useDialog();
  const { data: status } = useGetAccountStatusQuery();
  const hasActiveRide = useSelector(selectHasActiveRide);

  useEffect(() => {
    const resumeWork = () => void account.resumeWork().catch(logFailure);
    const subscriptions = [
      subscribeToForeground(resumeWork),
      network.subscribe((isConnected) => isConnected && resumeWork()),
      account.subscribe(() =>
        dispatch(api.util.invalidateTags(['Events', 'Health'])),
      ),
    ];
    resumeWork();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [account, network, dispatch]);

  const cause = status?.sessionEndCause;
  const conflictEventCode = status?.conflicts.at(0)?.eventCode;
  useEffect(() => {
    if (hasActiveRide) return;
    if (cause) showDialog(<SessionEndDialog cause={cause} />);
    else if (conflictEventCode)
      showDialog(<ConflictDialog eventCode={conflictEventCode} />);
  }, [cause, conflictEventCode, hasActiveRide, showDialog]);

  return null;
}
