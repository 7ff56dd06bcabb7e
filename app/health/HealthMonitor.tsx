import { useEffect } from 'react';
import { AppState } from 'react-native';

import { AccessProblemDialog } from '@/app/health/AccessProblemDialog';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { useGetHealthSettingsQuery } from '@/lib/store/healthEndpoints';

/** Resumes automatic saving in the foreground, and reports missing access on any screen, but never during a ride. */
export function HealthMonitor({ hasActiveRide }: { hasActiveRide: boolean }) {
  const { health } = useServices();
  const { showDialog } = useDialog();
  const problem = useGetHealthSettingsQuery().data?.accessProblem;

  useEffect(() => {
    if (hasActiveRide) return;
    void health.flushSaveQueue();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void health.flushSaveQueue();
    });
    return () => subscription.remove();
  }, [health, hasActiveRide]);

  useEffect(() => {
    if (problem && !hasActiveRide)
      showDialog(<AccessProblemDialog problem={problem} />);
  }, [problem, hasActiveRide, showDialog]);

  return null;
}
