import type { Transaction } from '@/lib/database/database';
import type { EventClient } from '@/lib/live/eventClient';
import type { RideSampler } from '@/lib/live/rideSampler';
import type { Adapters } from '@/types/services';

export interface StepContext extends Pick<Adapters, 'clock' | 'createId'> {
  client: EventClient;
  sampleRide: RideSampler['sampleRide'];
}

/** Stores the outcome of a request. Until it has, the same step is planned again. */
export type SaveOutcome = (tx: Transaction) => Promise<unknown>;

/** One request to the server, which is safe to repeat. */
export interface UploadStep {
  /** The order of commands matters, so only a timeout abandons one that is in flight. */
  kind: 'command' | 'positions' | 'poll';
  sendRequest(context: StepContext): Promise<SaveOutcome>;
}
