import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** The current time in epoch milliseconds, refreshed every second. */
export function useClockTime(): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);
  return nowMs;
}
