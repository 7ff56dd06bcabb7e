import { useState } from 'react';

import { addSampleHistory } from '@/dev/history/addSampleHistory';
import type { DevServices } from '@/dev/history/createDevServices';
import { HISTORY_PLANS, type HistoryPlan } from '@/dev/history/generateHistory';
import { Section } from '@/dev/panel/controls';
import { useAction } from '@/hooks/useAction';
import { formatCount } from '@/lib/text/quantities';

export function HistorySection({ services }: { services: DevServices }) {
  const { runAction, isBusy, failureMessage } = useAction();
  const [progress, setProgress] = useState({ value: 0, max: 1 });

  async function addHistory(plan: HistoryPlan) {
    const showProgress = (value: number) =>
      setProgress({ value, max: plan.rideCount });
    showProgress(0);
    await addSampleHistory(services, plan, showProgress);
    // The app's cache does not know of rides stored from outside it.
    window.location.reload();
  }

  const renderButton = (label: string, plan: HistoryPlan) => (
    <button
      className="button"
      disabled={isBusy}
      onClick={() => runAction(() => addHistory(plan))}
    >
      {label}
    </button>
  );

  return (
    <Section
      title="Add sample history"
      hint="Fills the Log with generated rides."
    >
      <div className="row">
        {renderButton('A season', HISTORY_PLANS.season)}
        {renderButton('5,000 rides', HISTORY_PLANS.lifetime)}
      </div>
      {isBusy && (
        <>
          <progress aria-label="Rides stored" {...progress} />
          <p>{formatCount(progress.max - progress.value, 'ride')} to go</p>
        </>
      )}
      {failureMessage && <p role="alert">{failureMessage}</p>}
    </Section>
  );
}
