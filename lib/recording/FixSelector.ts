import type { ActiveFixRow } from '@/lib/database/schema';
import {
  findSegmentIndex,
  getCurrentSegmentIndex,
  type Timeline,
} from '@/lib/recording/timeline';
import type { Fix } from '@/types/track';

/** Ordinary delivery latency. An older fix is late, and a newer one has a wrong clock. */
export const LATENCY_TOLERANCE_MS = 2000;
/** A latency that stays constant for this long is an offset between the two clocks. */
const OFFSET_CONFIRMATION_MS = 5000;

interface Delivery {
  /** Not empty, in ascending `t`. */
  fixes: Fix[];
  receivedAt: number;
  /** As it was at `receivedAt`. */
  timeline: Timeline;
}

const getLatencyMs = ({ fixes, receivedAt }: Delivery) =>
  receivedAt - fixes[fixes.length - 1].t;

const isWithinTolerance = (differenceMs: number) =>
  Math.abs(differenceMs) <= LATENCY_TOLERANCE_MS;

/**
 * Selects the fixes that belong to a ride, in constant time for each. It trusts neither the phone's clock
 * nor the fixes' clock alone: on Android they are independent, and either can be wrong or be reset.
 */
export class FixSelector {
  private readonly latByTimestamp = new Map<number, number>();
  private lastRow: ActiveFixRow | undefined;
  /** `t` of the last accepted fix that was not dated in the future. */
  private watermark = -Infinity;
  private clockOffsetMs: number;
  /** Consecutive deliveries whose latency disagrees with `clockOffsetMs`. */
  private mismatchedDeliveries: Delivery[] = [];
  /** The one among them since which the latency has been constant. */
  private offsetCandidate: Delivery | null = null;

  /** To continue a ride, `latestRows` needs only its last row that is not future-dated, and then its last row. */
  constructor(latestRows: ActiveFixRow[]) {
    latestRows.forEach((row) => this.registerRow(row));
    this.clockOffsetMs = this.lastRow?.clockOffsetMs ?? 0;
  }

  /** A later delivery of this fix is a repeat. */
  markStored({ t, lat }: Fix): void {
    this.latByTimestamp.set(t, lat);
  }

  /** Returns the rows to append to the ride. */
  acceptFixes(
    fixes: Fix[],
    receivedAt: number,
    timeline: Timeline,
  ): ActiveFixRow[] {
    if (fixes.length === 0) return [];
    const sortedFixes = [...fixes].sort((a, b) => a.t - b.t);
    return this.updateClockOffset({
      fixes: sortedFixes,
      receivedAt,
      timeline,
    }).flatMap((delivery) =>
      delivery.fixes.flatMap((fix) => this.acceptFix(fix, delivery) ?? []),
    );
  }

  /** Returns the deliveries to select from: `delivery`, and those that were judged with an offset now known to be wrong. */
  private updateClockOffset(delivery: Delivery): Delivery[] {
    const latencyMs = getLatencyMs(delivery);
    if (isWithinTolerance(latencyMs - this.clockOffsetMs)) {
      this.mismatchedDeliveries = [];
      this.offsetCandidate = null;
      return [delivery];
    }

    this.mismatchedDeliveries.push(delivery);
    const candidate = this.offsetCandidate;
    if (!candidate || !isWithinTolerance(latencyMs - getLatencyMs(candidate))) {
      this.offsetCandidate = delivery;
    } else if (
      delivery.receivedAt - candidate.receivedAt >=
      OFFSET_CONFIRMATION_MS
    ) {
      this.clockOffsetMs = latencyMs;
      this.offsetCandidate = null;
      return this.mismatchedDeliveries.splice(0);
    }
    return [delivery];
  }

  private acceptFix(fix: Fix, delivery: Delivery): ActiveFixRow | null {
    if (this.latByTimestamp.get(fix.t) === fix.lat) return null;
    const segmentIndex = this.assignSegment(fix, delivery);
    if (segmentIndex === null) return null;

    const { lastRow, clockOffsetMs } = this;
    const row = {
      ...fix,
      idx: lastRow ? lastRow.idx + 1 : 0,
      isAfterPause: !!lastRow && segmentIndex !== lastRow.segmentIndex,
      receivedAt: delivery.receivedAt,
      clockOffsetMs,
      segmentIndex,
    };
    this.registerRow(row);
    return row;
  }

  /** Returns the fix's segment index, or null if it is stale or was taken during a pause. */
  private assignSegment(
    fix: Fix,
    { receivedAt, timeline }: Delivery,
  ): number | null {
    const takenAt = fix.t + this.clockOffsetMs;
    const stepMs = fix.t - this.watermark;
    if (receivedAt - takenAt > LATENCY_TOLERANCE_MS) {
      return stepMs > 0 ? findSegmentIndex(timeline, takenAt) : null;
    }
    // For a fix that is not late, a small step back is a swap and a large one is a clock reset.
    if (stepMs <= 0 && stepMs >= -2 * LATENCY_TOLERANCE_MS) return null;
    return getCurrentSegmentIndex(timeline);
  }

  private registerRow(row: ActiveFixRow): void {
    this.lastRow = row;
    this.markStored(row);
    const isFutureDated =
      row.t + row.clockOffsetMs - row.receivedAt > LATENCY_TOLERANCE_MS;
    if (!isFutureDated) this.watermark = row.t;
  }
}
