import { createLiveAnalyzer } from '@/lib/analysis/liveAnalyzer';
import type { Database, Transaction } from '@/lib/database/database';
import { insertFinishedRide } from '@/lib/database/finishedRides';
import {
  activeFixes,
  activeRides,
  type ActiveFixRow,
  type ActiveRideRow,
} from '@/lib/database/schema';
import { FixSelector } from '@/lib/recording/FixSelector';
import {
  getElapsedAtPauseMs,
  getResumedAt,
  isPaused,
} from '@/lib/recording/timeline';
import { toFix } from '@/lib/recording/toFix';
import type { RawLocation } from '@/types/location';
import type { ActiveRide, Pause } from '@/types/ride';
import type { SensorStatuses } from '@/types/sensors';

const STALE_TIMEOUT_MS = 6 * 60 * 60 * 1000;
/** Bounds the parameters of a statement, and the cost of a retry that fails. */
const ROWS_PER_INSERT = 250;

const selectFixRows = (tx: Transaction) =>
  tx.select().from(activeFixes).orderBy(activeFixes.idx);

async function deleteActiveRide(tx: Transaction) {
  await tx.delete(activeFixes);
  await tx.delete(activeRides);
}

/** The active ride: its rows in SQLite, and the changes that `flush` has yet to write. Calls must not overlap. */
export class Recording {
  /** A stale ride takes no fixes until it is resumed. */
  isStale = false;

  private readonly analyzer = createLiveAnalyzer();
  private readonly selector: FixSelector;
  private readonly unwrittenRows: ActiveFixRow[] = [];
  private storedPauses: Pause[];
  private lastStoredRow: ActiveFixRow | undefined;
  private statsUpdatedAt: number | null = null;

  private constructor(
    private readonly database: Database,
    private ride: ActiveRideRow,
    storedRows: ActiveFixRow[],
  ) {
    this.selector = new FixSelector(storedRows);
    this.storedPauses = ride.pauses;
    this.addStoredRows(storedRows);
  }

  static async create(
    database: Database,
    ride: ActiveRideRow,
  ): Promise<Recording> {
    await database.runTransaction((tx) => tx.insert(activeRides).values(ride));
    return new Recording(database, ride, []);
  }

  static load(database: Database): Promise<Recording | null> {
    return database.runTransaction(async (tx) => {
      const ride = await tx.select().from(activeRides).get();
      return ride
        ? new Recording(database, ride, await selectFixRows(tx))
        : null;
    });
  }

  /** The figures cover stored fixes only. */
  getSnapshot(): ActiveRide {
    const { ride, lastStoredRow } = this;
    return {
      id: ride.id,
      eventEntryId: ride.eventEntryId,
      ghostRideId: ride.ghostRideId,
      status: isPaused(ride) ? 'paused' : 'recording',
      startedAt: ride.startedAt,
      resumedAt: getResumedAt(ride),
      elapsedAtPauseMs: getElapsedAtPauseMs(ride),
      fixCount: lastStoredRow ? lastStoredRow.idx + 1 : 0,
      lastFixAt: lastStoredRow?.receivedAt ?? null,
      stats: this.analyzer.getStats(),
      statsUpdatedAt: this.statsUpdatedAt,
      hasWriteFailure: this.hasUnwrittenChanges(),
      isStale: this.isStale,
    };
  }

  addLocations(
    locations: RawLocation[],
    receivedAt: number,
    readSensors: (epochMs: number) => SensorStatuses,
  ): void {
    if (this.isStale) return;
    const fixes = locations.flatMap((location) => toFix(location) ?? []);
    for (const row of this.selector.acceptFixes(fixes, receivedAt, this.ride)) {
      const { heartRate, cadence } = readSensors(
        Math.min(row.t + row.clockOffsetMs, row.receivedAt),
      );
      this.unwrittenRows.push({
        ...row,
        hr: heartRate?.value ?? null,
        cadence: cadence?.value ?? null,
      });
    }
  }

  updateStaleness(now: number): void {
    this.isStale ||= now - this.getLastActivityAt() > STALE_TIMEOUT_MS;
  }

  pause(pausedAt: number): void {
    if (isPaused(this.ride)) return;
    const pauses = [...this.ride.pauses, { pausedAt, resumedAt: null }];
    this.ride = { ...this.ride, pauses };
  }

  resume(now: number): void {
    if (this.isStale) this.pause(this.getLastActivityAt());
    this.isStale = false;
    if (!isPaused(this.ride)) return;
    const pauses = this.ride.pauses.map((pause) => ({
      ...pause,
      resumedAt: pause.resumedAt ?? now,
    }));
    this.ride = { ...this.ride, pauses };
  }

  /** Writes the pending changes in order. If it rejects, the unwritten ones remain for the next call. */
  async flush(): Promise<void> {
    while (this.hasUnwrittenChanges()) {
      const { pauses } = this.ride;
      const rows = this.unwrittenRows.slice(0, ROWS_PER_INSERT);
      await this.database.runTransaction(async (tx) => {
        if (pauses !== this.storedPauses) {
          await tx.update(activeRides).set({ pauses });
        }
        // A conflict is the retry of a write that committed but reported an error.
        if (rows.length > 0) {
          await tx.insert(activeFixes).values(rows).onConflictDoNothing();
        }
      });
      this.storedPauses = pauses;
      this.addStoredRows(this.unwrittenRows.splice(0, rows.length));
    }
  }

  /** Replaces the active ride with a finished one, unwritten fixes included, and returns its id. */
  async finish(): Promise<string> {
    await this.database.runTransaction(async (tx) => {
      const rows = await selectFixRows(tx);
      for (const row of this.unwrittenRows) rows[row.idx] = row;
      // Deleting first lets the finished ride reuse the freed pages.
      await deleteActiveRide(tx);
      await insertFinishedRide(tx, this.ride, rows);
    });
    return this.ride.id;
  }

  discard(): Promise<void> {
    return this.database.runTransaction(deleteActiveRide);
  }

  private addStoredRows(rows: ActiveFixRow[]): void {
    const { elapsedTimeS } = this.analyzer.getStats();
    for (const row of rows) {
      this.lastStoredRow = row;
      this.analyzer.addFix(row);
    }
    if (this.analyzer.getStats().elapsedTimeS > elapsedTimeS) {
      this.statsUpdatedAt = rows[rows.length - 1].receivedAt;
    }
  }

  private hasUnwrittenChanges(): boolean {
    return (
      this.unwrittenRows.length > 0 || this.ride.pauses !== this.storedPauses
    );
  }

  private getLastActivityAt(): number {
    const lastRow = this.unwrittenRows.at(-1) ?? this.lastStoredRow;
    return Math.max(lastRow?.receivedAt ?? 0, getResumedAt(this.ride));
  }
}
