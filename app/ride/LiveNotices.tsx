import { useEffect } from 'react';

import { AccessNotice } from '@/app/ride/AccessNotice';
import { findAccessProblem } from '@/app/ride/accessProblems';
import { Notice } from '@/components/ui/Notice';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { playHaptic } from '@/lib/haptics';

interface LiveNoticesProps {
  hasWriteFailure: boolean;
  hasSignal: boolean;
}

/** Shows the most serious problem only, so that the figures stay in view. */
export function LiveNotices({ hasWriteFailure, hasSignal }: LiveNoticesProps) {
  const access = useLocationAccess();
  const problem = access && findAccessProblem(access);
  useEffect(() => {
    if (hasWriteFailure) playHaptic('error');
  }, [hasWriteFailure]);

  if (hasWriteFailure) {
    return (
      <Notice
        icon="content-save-alert-outline"
        tone="error"
        title="Your ride isn’t being saved"
        message="Your phone may be out of storage. What was saved so far is safe. Free some space without closing Wheelwake, and the rest is saved too, pauses included."
      />
    );
  }
  if (problem?.isBlocking) return <AccessNotice problem={problem} />;
  if (!hasSignal)
    return (
      <Notice
        icon="signal-cellular-outline"
        tone="warning"
        title="Waiting for a GPS signal"
        message="Your figures will catch up."
      />
    );
  if (problem)
    return (
      <Notice
        {...problem}
        title="Keep the screen on"
        message="Recording stops when the phone locks."
      />
    );
  return null;
}
