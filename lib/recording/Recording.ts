import { extent } from 'd3-array';
import { between, desc, sql, type SQL } from 'drizzle-orm';

import { createLiveAnalyzer } from '@/lib/analysis/liveAnalyzer';
import type { Database, Transaction } from '@/lib/database/database';
import { insertFinishedRide } from '@/lib/database/finishedRides';
import {
  activeFixes,
  activeRides,
  type ActiveFixRow,
  type ActiveRideRow,
} from '@/lib/database/schema';
import {
  selectActiveFixes,
  selectActiveFixPage,
} from '@/lib/database/storedFixes';
import { FixSelector, LATENCY_TOLERANCE_MS } from '@/lib/recording/FixSelector';
import {
  getElapsedAtPauseMs,
  getResumedAt,
  isPaused,
} from '@/lib/recording/timeline';
import { toFix } from '@/lib/recording/toFix';
import type { RawLocation } from '@/types/location';
import type { ActiveRide, Pause } from '@/types/ride';
import type { SensorStatuses } from '@/types/sensors';
import type { Fix } from '@/types/track';

const STALE_TIMEOUT_MS = 6 * 60 * 60 * 1000;
/** Bounds the parameters of a statement, and the cost of a retry that fails. */
const ROWS_PER_INSERT = 250;

const IS_NOT_FUTURE_DATED = sql`${activeFixes.t} + ${activeFixes.clockOffsetMs} - ${activeFixes.receivedAt} <= ${LATENCY_TOLERANCE_MS}`;

const selectLastRow = (tx: Transaction, condition?: SQL) =>
  tx
    .select()
    .from(activeFixes)
    .where(condition)
    .orderBy(desc(activeFixes.idx))
    .limit(1);

const countRowsUpTo = (row?: ActiveFixRow) => (row ? row.idx + 1 : 0);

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
  private analyzedCount = 0;
  private statsUpdatedAt: number | null = null;

  private constructor(
    private readonly database: Database,
    private ride: ActiveRideRow,
    latestRows: ActiveFixRow[],
  ) {
    this.selector = new FixSelector(latestRows);
    this.storedPauses = ride.pauses;
    this.lastStoredRow = latestRows.at(-1);
  }

  static async create(
    database: Database,
    ride: ActiveRideRow,
  ): Promise<Recording> {
    await database.runTransaction((tx) => tx.insert(activeRides).values(ride));
    return new Recording(database, ride, []);
  }

  /** Reads only what storing the next fix needs. `replayPage` reads the rest. */
  static load(database: Database): Promise<Recording | null> {
    return database.runTransaction(async (tx) => {
      const ride = await tx.select().from(activeRides).get();
      if (!ride) return null;
      return new Recording(database, ride, [
        ...(await selectLastRow(tx, IS_NOT_FUTURE_DATED)),
        ...(await selectLastRow(tx)),
      ]);
    });
  }

  /** Whether some stored fixes are still missing from the figures. */
  needsReplay(): boolean {
    return this.analyzedCount < countRowsUpTo(this.lastStoredRow);
  }

  async replayPage(): Promise<void> {
    const rows = await this.database.runTransaction((tx) =>
      selectActiveFixPage(tx, this.analyzedCount),
    );
    // Later rows are from a write that committed but reported an error, and `flush` will add them.
    const storedRows = rows.filter(
      ({ idx }) => idx < countRowsUpTo(this.lastStoredRow),
    );
    storedRows.forEach((row) => this.selector.markStored(row));
    this.analyzeRows(storedRows);
  }

  /** The figures cover stored fixes only, and are too low while `needsReplay`. */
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
      fixCount: countRowsUpTo(this.lastStoredRow),
      lastFixAt: lastStoredRow?.receivedAt ?? null,
      stats: this.analyzer.getStats(),
      statsUpdatedAt: this.statsUpdatedAt,
      hasWriteFailure: this.hasUnwrittenChanges(),
      isStale: this.isStale,
    };
  }

  /** If it rejects, it has added none of `locations`. */
  async addLocations(
    locations: RawLocation[],
    receivedAt: number,
    readSensors: (epochMs: number) => SensorStatuses,
  ): Promise<void> {
    if (this.isStale) return;
    const fixes = locations.flatMap((location) => toFix(location) ?? []);
    if (this.needsReplay()) await this.markStoredRepeats(fixes);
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
      this.unwrittenRows.splice(0, rows.length);
      if (!this.needsReplay()) this.analyzeRows(rows);
      this.lastStoredRow = rows.at(-1) ?? this.lastStoredRow;
    }
  }

  /** Replaces the active ride with a finished one, unwritten fixes included, and returns its id. */
  async finish(): Promise<string> {
    await this.database.runTransaction(async (tx) => {
      const rows = await selectActiveFixes(tx);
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

  /** Shows the selector those stored fixes that `fixes` could repeat, ahead of the replay. */
  private async markStoredRepeats(fixes: Fix[]): Promise<void> {
    const [minT, maxT] = extent(fixes, ({ t }) => t);
    if (minT === undefined) return;
    const rows = await this.database.runTransaction((tx) =>
      tx
        .select()
        .from(activeFixes)
        .where(between(activeFixes.t, minT, maxT)),
    );
    rows.forEach((row) => this.selector.markStored(row));
  }

  private analyzeRows(rows: ActiveFixRow[]): void {
    const { elapsedTimeS } = this.analyzer.getStats();
    rows.forEach(this.analyzer.addFix);
    this.analyzedCount = countRowsUpTo(rows.at(-1) ?? this.lastStoredRow);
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
