import { useEffect } from 'react';

import { AccessProblemDialog } from '@/app/health/AccessProblemDialog';
import { subscribeToForeground } from '@/hooks/appState';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';

/** Resumes automatic saving in the foreground, and reports missing access on any screen, but never during a ride. */
export function HealthMonitor({ hasActiveRide }: { hasActiveRide: boolean }) {
  const { health } = useServices();
  const { showDialog } = useDialog();

  useEffect(() => {
    if (hasActiveRide) return;
    void health.flushSaveQueue();
    return subscribeToForeground(() => void health.flushSaveQueue());
  }, [health, hasActiveRide]);

  // A cached query can miss a dismissal that the same problem follows at once, and so show no change.
  useEffect(() => {
    if (hasActiveRide) return;
    let isDialogOpen = false;
    function dismissProblem() {
      isDialogOpen = false;
      void health.dismissAccessProblem();
    }
    async function reportProblem() {
      const problem = (await health.getSettings().catch(() => null))
        ?.accessProblem;
      if (!problem || isDialogOpen) return;
      isDialogOpen = true;
      showDialog(
        <AccessProblemDialog problem={problem} onClose={dismissProblem} />,
      );
    }
    void reportProblem();
    return health.subscribe(reportProblem);
  }, [health, hasActiveRide, showDialog]);

  return null;
}
