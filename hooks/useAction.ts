import { useRef, useState } from 'react';

import { playHaptic } from '@/lib/haptics';
import { describeFailure } from '@/lib/text/failures';

/** Runs one user action at a time, and keeps the message of its failure for the screen to show. */
export function useAction(onFailure?: (message: string) => void) {
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function runAction(action: () => unknown): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setFailureMessage(null);
    try {
      await action();
    } catch (error) {
      playHaptic('error');
      const message = describeFailure(error);
      setFailureMessage(message);
      onFailure?.(message);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { runAction, isBusy, failureMessage };
}
