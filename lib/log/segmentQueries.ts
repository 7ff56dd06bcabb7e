import { and, desc, eq, gte, sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '@/lib/database/database';
import { attempts, rides, segments, segmentViews } from '@/lib/database/schema';
import { selectSegmentView } from '@/lib/log/segmentStore';
import { selectFreshness } from '@/lib/log/taskQueue';
import type {
  Attempt,
  RideClimbAttempt,
  SegmentDetail,
  SegmentFilter,
  SegmentSummary,
} from '@/types/log';

/** How far a climb may reach past a longer one and still be a part of it. */
const MAX_OVERHANG_M = 150;

interface OffsetPage {
  limit: number;
  offset?: number;
}

/** Most ridden first. */
async function selectSummaries(
  tx: Transaction,
  condition: SQL | undefined,
  { limit, offset = 0 }: OffsetPage = { limit: -1 },
): Promise<SegmentSummary[]> {
  const { areAttemptsCurrent } = await selectFreshness(tx);
  return tx
    .select({
      id: segments.id,
      kind: segments.kind,
      geometry: segments.geometry,
      name: sql<
        string | null
      >`iif(${segments.kind} = 'route', ${rides.name}, ${segments.name})`,
      thumbnail: segmentViews.thumbnail,
      attemptCount: segments.attemptCount,
      bestDurationS: areAttemptsCurrent
        ? sql<number | null>`(
        SELECT min(durationS) FROM attempts WHERE segmentId = ${segments.id} AND isExcluded = 0)`
        : sql<null>`NULL`,
    })
    .from(segments)
    .innerJoin(segmentViews, eq(segmentViews.segmentId, segments.id))
    .leftJoin(rides, eq(rides.id, segments.sourceRideId))
    .where(condition)
    .orderBy(desc(segments.attemptCount), segments.id)
    .limit(limit)
    .offset(offset);
}

/** A named climb that no ride passes any more is left out. */
export function selectSegments(
  tx: Transaction,
  { kind, minAttemptCount = 0, ...page }: SegmentFilter & OffsetPage,
): Promise<SegmentSummary[]> {
  return selectSummaries(
    tx,
    and(
      eq(segments.kind, kind),
      gte(segments.attemptCount, minAttemptCount),
      sql`EXISTS (SELECT 1 FROM attempts WHERE segmentId = ${segments.id})`,
    ),
    page,
  );
}

export async function selectClimb(
  tx: Transaction,
  climbId: string,
): Promise<SegmentDetail | null> {
  const [climb] = await selectSummaries(
    tx,
    and(eq(segments.id, climbId), eq(segments.kind, 'climb')),
  );
  return climb
    ? { ...climb, view: await selectSegmentView(tx, climbId) }
    : null;
}

async function createAttemptColumns(tx: Transaction) {
  const { areAttemptsCurrent } = await selectFreshness(tx);
  return {
    rideId: attempts.rideId,
    startedAt: attempts.startedAt,
    utcOffsetMinutes: attempts.utcOffsetMinutes,
    startDistanceM: attempts.startDistanceM,
    durationS: attempts.durationS,
    avgSpeedMps: attempts.avgSpeedMps,
    isExcluded: attempts.isExcluded,
    rank: areAttemptsCurrent
      ? sql<number | null>`iif(attempts.isExcluded, NULL, 1 + (
          SELECT count(*) FROM attempts AS faster
          WHERE faster.segmentId = attempts.segmentId AND faster.isExcluded = 0 AND faster.durationS < attempts.durationS))`
      : sql<null>`NULL`,
  };
}

/** Fastest first, and then the excluded ones. */
export async function selectAttempts(
  tx: Transaction,
  { segmentId, limit, offset = 0 }: { segmentId: string } & OffsetPage,
): Promise<Attempt[]> {
  return tx
    .select(await createAttemptColumns(tx))
    .from(attempts)
    .where(eq(attempts.segmentId, segmentId))
    .orderBy(
      attempts.isExcluded,
      attempts.durationS,
      attempts.startedAt,
      attempts.rideId,
      attempts.startDistanceM,
    )
    .limit(limit)
    .offset(offset);
}

function isPartOfAttempt(
  part: RideClimbAttempt,
  whole: RideClimbAttempt,
): boolean {
  const spareLengthM =
    whole.climb.geometry.lengthM - part.climb.geometry.lengthM;
  const offsetM = part.startDistanceM - whole.startDistanceM;
  return (
    spareLengthM > 0 &&
    offsetM >= -MAX_OVERHANG_M &&
    offsetM <= spareLengthM + MAX_OVERHANG_M
  );
}

/** Whether `whole` contains `part`, and has a rank among other attempts if `part` has one. */
const isSupersededBy = (part: RideClimbAttempt, whole: RideClimbAttempt) =>
  isPartOfAttempt(part, whole) &&
  (whole.climb.attemptCount > 1 || part.climb.attemptCount <= 1);

/** In the order ridden. A superseded attempt is left out, unless it is a record or its climb is named. */
export async function selectRideClimbAttempts(
  tx: Transaction,
  rideId: string,
): Promise<RideClimbAttempt[]> {
  const rows = await tx
    .select({
      segmentId: attempts.segmentId,
      attempt: await createAttemptColumns(tx),
      otherRidesBestS: sql<number | null>`(
        SELECT durationS FROM attempts AS other
        WHERE other.segmentId = attempts.segmentId AND other.isExcluded = 0 AND other.rideId <> ${rideId}
        ORDER BY durationS LIMIT 1)`,
    })
    .from(attempts)
    .where(eq(attempts.rideId, rideId))
    .orderBy(attempts.startDistanceM, attempts.segmentId);
  const summaries = await selectSummaries(
    tx,
    sql`${segments.id} IN (SELECT segmentId FROM attempts WHERE rideId = ${rideId})`,
  );
  const climbAttempts = rows.flatMap(
    ({ segmentId, attempt, otherRidesBestS }) => {
      const climb = summaries.find(({ id }) => id === segmentId);
      const isRecord =
        attempt.rank === 1 && attempt.durationS < (otherRidesBestS ?? 0);
      return climb?.kind === 'climb' ? { ...attempt, climb, isRecord } : [];
    },
  );
  return climbAttempts.filter(
    (attempt) =>
      attempt.isRecord ||
      attempt.climb.name !== null ||
      !climbAttempts.some((other) => isSupersededBy(attempt, other)),
  );
}
