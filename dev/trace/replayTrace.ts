import { createNodeServices } from '@/dev/node/createNodeServices';
import { computeDeliveryTimes } from '@/dev/trace/deliveryTimes';
import type { TraceEvent } from '@/dev/trace/parseTrace';
import type { Fix } from '@/types/track';

/** Records the first ride of a trace into in-memory SQLite and returns its stored fixes. */
export async function replayTrace(events: TraceEvent[]): Promise<Fix[]> {
  if (!events.some((event) => event.type === 'start')) {
    throw new Error('trace has no "start" event');
  }
  const { services, clock, location } = createNodeServices();
  const { recorder, rides } = services;
  const commands = {
    start: recorder.startRide,
    pause: recorder.pauseRide,
    resume: recorder.resumeRide,
  };

  const deliveryTimes = computeDeliveryTimes(events);
  for (const [index, event] of events.entries()) {
    clock.setTime(deliveryTimes[index]);
    if (event.type === 'stop') break;
    if (event.type === 'location') await location.deliverLocations([event]);
    else await commands[event.type]();
  }
  return rides.loadFixes(await recorder.finishRide());
}
