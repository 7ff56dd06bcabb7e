import type { Clock } from '@/types/services';

/** A clock that moves only when it is set. It uses the host's time zone. */
export class SimulatedClock implements Clock {
  constructor(private epochMs: number) {}

  now(): number {
    return this.epochMs;
  }

  setTime(epochMs: number): void {
    this.epochMs = epochMs;
  }

  getUtcOffsetMinutes(epochMs: number): number {
    // Subtraction, because negation gives -0 in UTC.
    return 0 - new Date(epochMs).getTimezoneOffset();
  }
}
