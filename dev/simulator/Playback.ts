import type { FakeLocationService } from '@/dev/fakes/FakeLocationService';
import { applyGpsQuality } from '@/dev/simulator/gpsQuality';
import { createCourseSchedule } from '@/dev/simulator/loadSchedule';
import type { Schedule } from '@/dev/simulator/schedule';
import type { World } from '@/dev/simulator/World';
import type { Services } from '@/lib/services';
import type { RawLocation } from '@/types/location';

/** A longer wait for the next event is skipped: the clock jumps to that event. */
const MAX_WAIT_MS = 10 * 60_000;
/** A position is uploaded every 10 s, and a feed takes one write each real second. */
export const MAX_EVENT_PLAYBACK_RATE = 10;

export interface PlaybackStatus {
  phase: 'waiting' | 'riding' | 'finished';
  positionMs: number;
  durationMs: number;
}

/** The simulated rider: waits at the start, sets off with each ride, and holds the clock at the end. */
export class Playback {
  /** The course of the active event ride, once it is loaded. */
  private courseSchedule: Schedule | null = null;
  private pendingRequestCount = 0;

  constructor(
    private readonly world: World,
    private readonly location: FakeLocationService,
    private readonly services: Pick<Services, 'recorder' | 'events'>,
    public routeSchedule: Schedule,
  ) {
    services.recorder.subscribe((ride) => {
      const { progress, nowMs } = world.state;
      if (ride?.id === progress?.rideId) return;
      if (progress && this.courseSchedule) {
        const isInterrupted = progress.stepIndex < this.schedule.steps.length;
        this.courseSchedule = null;
        world.update({ interruptedProgress: isInterrupted ? progress : null });
      }
      world.update({
        progress: ride && {
          rideId: ride.id,
          eventEntryId: ride.eventEntryId,
          startedAt: nowMs,
          stepIndex: 0,
        },
      });
    });
  }

  get schedule(): Schedule {
    return this.courseSchedule ?? this.routeSchedule;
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

  /** An event ride plays at 1× until `response` settles, or the rate would shorten the app's timeouts. */
  async trackRequest(response: Promise<unknown>): Promise<void> {
    this.pendingRequestCount++;
    await Promise.allSettled([response]);
    this.pendingRequestCount--;
  }

  /** Resolves once the app has handled everything that became due. Calls must not overlap. */
  async advanceTime(realElapsedMs: number): Promise<void> {
    const { nowMs, isFrozen, playbackRate } = this.world.state;
    if (isFrozen) return;
    const progress = this.getProgress();
    if (!progress) return this.waitAtStart(realElapsedMs);
    const { rideId, eventEntryId, startedAt } = progress;
    if (eventEntryId && !this.courseSchedule) {
      await this.loadCourse(eventEntryId);
      return this.advanceTime(realElapsedMs);
    }

    const { steps } = this.schedule;
    let { stepIndex } = progress;
    if (stepIndex >= steps.length) return;
    const maxEventRate =
      this.pendingRequestCount > 0 ? 1 : MAX_EVENT_PLAYBACK_RATE;
    const rate = eventEntryId
      ? Math.min(playbackRate, maxEventRate)
      : playbackRate;
    let positionMs = nowMs - startedAt + realElapsedMs * rate;
    if (steps[stepIndex].offsetMs - positionMs > MAX_WAIT_MS) {
      positionMs = steps[stepIndex].offsetMs;
    }

    while (steps[stepIndex].offsetMs <= positionMs) {
      stepIndex += await this.playBatch(stepIndex, positionMs, startedAt);
      if (this.world.state.progress?.rideId !== rideId) return;
      // Saved after the delivery, so a batch that a kill interrupts is delivered again.
      this.world.update({ progress: { ...progress, stepIndex } });
      if (stepIndex === steps.length) return;
    }
    this.setTime(startedAt + positionMs);
  }

  /** After a kill the recorder has not loaded its ride yet, but the location updates still run. */
  private getProgress() {
    const { progress, isUpdating } = this.world.state;
    return isUpdating || this.services.recorder.getActiveRide()
      ? progress
      : null;
  }

  private async findCourse(entryId: string) {
    const { events } = this.services;
    const joined = (await events.listJoinedEvents()).find(
      ({ entry }) => entry.id === entryId,
    );
    return joined && events.getCourse(joined.event);
  }

  private async loadCourse(entryId: string): Promise<void> {
    const course = await this.findCourse(entryId).catch(() => null);
    const { progress, interruptedProgress, nowMs } = this.world.state;
    if (progress?.eventEntryId !== entryId) return;
    // A rider who left the event during the ride no longer has its course.
    this.courseSchedule = course
      ? createCourseSchedule(course)
      : this.routeSchedule;

    if (interruptedProgress?.eventEntryId !== entryId) return;
    const { steps } = this.courseSchedule;
    const stepIndex = Math.min(interruptedProgress.stepIndex, steps.length - 1);
    const startedAt = nowMs - steps[stepIndex].offsetMs;
    this.world.update({
      progress: { ...progress, stepIndex, startedAt },
      interruptedProgress: null,
    });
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
    if (event.type === 'pause') await this.services.recorder.pauseRide();
    else if (event.type === 'resume') await this.services.recorder.resumeRide();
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
