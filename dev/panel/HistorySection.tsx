import { useState } from 'react';

import { addSampleHistory } from '@/dev/history/addSampleHistory';
import { HISTORY_PLANS, type HistoryPlan } from '@/dev/history/generateHistory';
import { useAction } from '@/hooks/useAction';
import type { Services } from '@/lib/services';

export function HistorySection({ services }: { services: Services }) {
  const { runAction, isBusy, failureMessage } = useAction();
  const [storedFraction, setStoredFraction] = useState(0);

  async function addHistory(plan: HistoryPlan) {
    await addSampleHistory(services, plan, (rideCount) =>
      setStoredFraction(rideCount / plan.rideCount),
    );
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
    <fieldset>
      <legend>Add sample history</legend>
      <div className="row">
        {renderButton('A season', HISTORY_PLANS.season)}
        {renderButton('5,000 rides', HISTORY_PLANS.lifetime)}
      </div>
      {isBusy && <progress aria-label="Rides stored" value={storedFraction} />}
      {failureMessage && <p role="alert">{failureMessage}</p>}
    </fieldset>
  );
}
