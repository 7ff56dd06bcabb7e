import { and, eq } from 'drizzle-orm';

import { areRoutesMatching } from '@/lib/analysis/ghost/overlap';
import { findClimbAttempts } from '@/lib/analysis/log/climbAttempts';
import { computeLineCells } from '@/lib/analysis/log/grid';
import {
  createRideTraceInSteps,
  type RideTrace,
} from '@/lib/analysis/log/rideTrace';
import {
  defineClimb,
  defineRoute,
  isNewClimb,
} from '@/lib/analysis/log/segmentDefinitions';
import type { Transaction } from '@/lib/database/database';
import {
  compareRideOrder,
  selectTrimmedFixes,
} from '@/lib/database/finishedRides';
import { runInSlices } from '@/lib/database/runInSlices';
import { attempts, rideCells, type RideRow } from '@/lib/database/schema';
import {
  isRideNearSegment,
  replaceDefinedSegments,
  selectNearbySegments,
  selectSegmentView,
} from '@/lib/log/segmentStore';
import type { SegmentDefinition } from '@/types/log';

// A ride defines a segment only where no named climb and no earlier ride has one. That depends on
// `startedAt` alone, so the catalogue is the same in whichever order the rides arrive.

interface MatchContext {
  tx: Transaction;
  ride: RideRow;
  trace: RideTrace;
  cells: number[];
}

interface Matches {
  definitions: SegmentDefinition[];
  attempts: Pick<
    typeof attempts.$inferInsert,
    'segmentId' | 'startDistanceM' | 'durationS' | 'avgSpeedMps'
  >[];
}

async function matchClimbs({
  tx,
  ride,
  trace,
  cells,
}: MatchContext): Promise<Matches> {
  const findAttempts = ({
    id,
    geometry,
  }: Pick<SegmentDefinition, 'id' | 'geometry'>) =>
    findClimbAttempts(trace, geometry).map((attempt) => ({
      ...attempt,
      segmentId: id,
    }));
  const knownClimbs = (
    await selectNearbySegments(tx, ride, { kind: 'climb', cells })
  ).filter((climb) => climb.sourceRideId !== ride.id);

  const definitions: SegmentDefinition[] = [];
  const precedingAttempts = knownClimbs
    .filter((climb) => climb.hasPrecedence)
    .flatMap(findAttempts);
  for (const detectedClimb of trace.climbs) {
    if (!isNewClimb(detectedClimb, precedingAttempts)) continue;
    const climb = defineClimb(trace, detectedClimb);
    definitions.push(climb);
    precedingAttempts.push(...findAttempts(climb));
  }
  const laterAttempts = knownClimbs
    .filter((climb) => !climb.hasPrecedence)
    .flatMap(findAttempts);
  return { definitions, attempts: [...precedingAttempts, ...laterAttempts] };
}

/** The id of the oldest route of an earlier ride that matches `route`. */
async function findRouteId(
  { tx, ride, cells }: MatchContext,
  route: SegmentDefinition,
) {
  const candidates = await selectNearbySegments(tx, ride, {
    kind: 'route',
    cells,
    condition: and(compareRideOrder('<', ride), isRideNearSegment(route)),
  });
  for (const { id } of candidates) {
    const view = await selectSegmentView(tx, id);
    if (areRoutesMatching(route.view.route, view.route)) return id;
  }
  return null;
}

async function matchRoute(context: MatchContext): Promise<Matches> {
  const route = defineRoute(context.trace);
  if (!route) return { definitions: [], attempts: [] };
  const routeId = await findRouteId(context, route);
  const { movingTimeS, avgSpeedMps } = context.ride.summary;
  return {
    definitions: routeId ? [] : [route],
    attempts: [
      {
        segmentId: routeId ?? route.id,
        startDistanceM: 0,
        durationS: Math.round(movingTimeS),
        avgSpeedMps,
      },
    ],
  };
}

/** Stores the segments that `ride` defines, and its attempts on all segments. */
export async function deriveSegments(
  tx: Transaction,
  ride: RideRow,
): Promise<void> {
  const { id: rideId, startedAt, utcOffsetMinutes, isExcluded } = ride;
  const trace = await runInSlices(
    tx,
    createRideTraceInSteps(rideId, await selectTrimmedFixes(tx, ride)),
  );
  const cells = computeLineCells(trace.line);
  const context = { tx, ride, trace, cells };
  const matches = [await matchClimbs(context), await matchRoute(context)];

  await tx.delete(attempts).where(eq(attempts.rideId, rideId));
  await replaceDefinedSegments(
    tx,
    ride,
    matches.flatMap((match) => match.definitions),
  );
  const rows = matches
    .flatMap((match) => match.attempts)
    .map((attempt) => ({
      ...attempt,
      rideId,
      startedAt,
      utcOffsetMinutes,
      isExcluded,
    }));
  if (rows.length > 0) await tx.insert(attempts).values(rows);
  await tx
    .insert(rideCells)
    .values({ rideId, cells })
    .onConflictDoUpdate({ target: rideCells.rideId, set: { cells } });
}
