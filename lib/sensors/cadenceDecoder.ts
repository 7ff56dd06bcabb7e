import { parseCrankEvent, type CrankEvent } from '@/lib/sensors/packets';

const TICKS_PER_MINUTE = 60 * 1024;
/** No revolution for this long, which is under 20 rpm, is coasting. */
const COASTING_TIMEOUT_MS = 3000;
const MAX_CADENCE_RPM = 250;

const subtractUint16 = (later: number, earlier: number) =>
  (later - earlier) & 0xffff;

/** Returns a function from each packet of one sensor to its cadence, or to null while that is unknown. */
export function createCadenceDecoder() {
  let lastEvent: CrankEvent = { revolutionCount: 0, eventTicks: 0 };
  let lastEventAt = -Infinity;
  let lastPacketAt = -Infinity;
  let cadenceRpm: number | null = null;

  return (packet: Uint8Array, receivedAt: number): number | null => {
    const event = parseCrankEvent(packet);
    if (!event) return null;
    const isAfterSilence =
      Math.abs(receivedAt - lastPacketAt) > COASTING_TIMEOUT_MS;
    const isAfterCoasting = receivedAt - lastEventAt > COASTING_TIMEOUT_MS;
    const revolutionCount = subtractUint16(
      event.revolutionCount,
      lastEvent.revolutionCount,
    );
    lastPacketAt = receivedAt;

    // After silence or coasting the event time may have wrapped, so the next event is only a baseline.
    if (isAfterSilence) {
      cadenceRpm = null;
    } else if (isAfterCoasting) {
      cadenceRpm = 0;
    } else if (revolutionCount > 0) {
      const rateRpm =
        (revolutionCount * TICKS_PER_MINUTE) /
        subtractUint16(event.eventTicks, lastEvent.eventTicks);
      cadenceRpm = rateRpm <= MAX_CADENCE_RPM ? Math.round(rateRpm) : null;
    }
    if (isAfterSilence || revolutionCount > 0) {
      lastEvent = event;
      lastEventAt = receivedAt;
    }
    return cadenceRpm;
  };
}
