import type { FakeLocationService } from '@/dev/fakes/FakeLocationService';
import { applyGpsQuality } from '@/dev/simulator/gpsQuality';
import type { Schedule } from '@/dev/simulator/schedule';
import type { World } from '@/dev/simulator/World';
import type { Recorder } from '@/lib/recording/recorder';
import type { RawLocation } from '@/types/location';

/** A longer wait for the next event is skipped: the clock jumps to that event. */
const MAX_WAIT_MS = 10 * 60_000;

export interface PlaybackStatus {
  phase: 'waiting' | 'riding' | 'finished';
  positionMs: number;
  durationMs: number;
}

/** The simulated rider: waits at the start, sets off with each ride, and holds the clock at the end. */
export class Playback {
  constructor(
    private readonly world: World,
    private readonly location: FakeLocationService,
    private readonly recorder: Recorder,
    public schedule: Schedule,
  ) {
    recorder.subscribe((ride) => {
      const { progress, nowMs } = world.state;
      if (ride?.id === progress?.rideId) return;
      world.update({
        progress: ride && { rideId: ride.id, startedAt: nowMs, stepIndex: 0 },
      });
    });
  }

  getStatus(): PlaybackStatus {
    const { steps } = this.schedule;
    const durationMs = steps[steps.length - 1].offsetMs;
    const progress = this.getProgress();
    if (!progress) return { phase: 'waiting', positionMs: 0, durationMs };
    return {
      phase: progress.stepIndex < steps.length ? 'riding' : 'finished',
      positionMs: this.world.state.nowMs - progress.startedAt,
      durationMs,
    };
  }

  /** Resolves once the app has handled everything that became due. Calls must not overlap. */
  async advanceTime(realElapsedMs: number): Promise<void> {
    const { nowMs, isFrozen, playbackRate } = this.world.state;
    if (isFrozen) return;
    const progress = this.getProgress();
    if (!progress) return this.waitAtStart(realElapsedMs);

    const { steps } = this.schedule;
    const { rideId, startedAt } = progress;
    let { stepIndex } = progress;
    if (stepIndex >= steps.length) return;
    let positionMs = nowMs - startedAt + realElapsedMs * playbackRate;
    if (steps[stepIndex].offsetMs - positionMs > MAX_WAIT_MS) {
      positionMs = steps[stepIndex].offsetMs;
    }

    while (steps[stepIndex].offsetMs <= positionMs) {
      stepIndex += await this.playBatch(stepIndex, positionMs, startedAt);
      if (this.world.state.progress?.rideId !== rideId) return;
      // Saved after the delivery, so a batch that a kill interrupts is delivered again.
      this.world.update({ progress: { rideId, startedAt, stepIndex } });
      if (stepIndex === steps.length) return;
    }
    this.setTime(startedAt + positionMs);
  }

  /** After a kill the recorder has not loaded its ride yet, but the location updates still run. */
  private getProgress() {
    const { progress, isUpdating } = this.world.state;
    return isUpdating || this.recorder.getActiveRide() ? progress : null;
  }

  private async waitAtStart(elapsedMs: number): Promise<void> {
    const timestamp = this.world.state.nowMs + elapsedMs;
    this.setTime(timestamp);
    const isNewSecond = timestamp % 1000 < elapsedMs;
    if (isNewSecond) {
      await this.deliverLocations([
        { timestamp, coords: this.schedule.startCoords },
      ]);
    }
  }

  /** Plays one button press, or the run of locations that is due. Returns the number of steps played. */
  private async playBatch(
    firstIndex: number,
    positionMs: number,
    startedAt: number,
  ): Promise<number> {
    const { steps, originTimestamp } = this.schedule;
    const locations: RawLocation[] = [];
    for (let index = firstIndex; index < steps.length; index++) {
      const { offsetMs, event } = steps[index];
      if (event.type !== 'location' || offsetMs > positionMs) break;
      const timestamp = startedAt + event.timestamp - originTimestamp;
      // A late or wrongly dated fix is delivered alone, or the playback rate would affect its handling.
      const isMistimed = timestamp !== startedAt + offsetMs;
      if (isMistimed && locations.length > 0) break;
      locations.push({ timestamp, coords: event.coords });
      if (isMistimed) break;
    }

    const stepCount = Math.max(locations.length, 1);
    const { offsetMs, event } = steps[firstIndex + stepCount - 1];
    this.setTime(startedAt + offsetMs);
    if (event.type === 'pause') await this.recorder.pauseRide();
    else if (event.type === 'resume') await this.recorder.resumeRide();
    else await this.deliverLocations(locations);
    return stepCount;
  }

  private deliverLocations(locations: RawLocation[]): Promise<void> {
    return this.location.deliverLocations(
      applyGpsQuality(locations, this.world.state.gpsQuality),
    );
  }

  private setTime(epochMs: number): void {
    if (epochMs > this.world.state.nowMs) this.world.update({ nowMs: epochMs });
  }
}
