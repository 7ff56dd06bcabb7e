import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { computeSampleCells, MIN_SAMPLE_COUNTS } from '@/lib/analysis/log/grid';
import { createThumbnail } from '@/lib/analysis/thumbnail';
import type { Transaction } from '@/lib/database/database';
import {
  compareRideOrder,
  type RideCursor,
} from '@/lib/database/finishedRides';
import {
  rideCells,
  rides,
  segments,
  segmentSamples,
  segmentViews,
} from '@/lib/database/schema';
import { selectValues } from '@/lib/log/jsonList';
import { queueRides, STAGES } from '@/lib/log/taskQueue';
import type { CourseView } from '@/types/course';
import type { NamedClimb, SegmentDefinition, SegmentKind } from '@/types/log';

/** A condition on `rides` that holds for every ride that matches `segment`, and for few others. */
export const isRideNearSegment = (segment: SegmentDefinition) =>
  sql`(
    SELECT count(*) FROM ${rideCells} CROSS JOIN ${selectValues(computeSampleCells(segment))}
    WHERE ${rideCells.rideId} = ${rides.id} AND instr(${rideCells.cells}, value)
  ) >= ${MIN_SAMPLE_COUNTS[segment.kind]}`;

/** The segments that a ride through `cells` may match, in order of precedence. `condition` is on the source ride. */
export function selectNearbySegments(
  tx: Transaction,
  ride: RideCursor,
  {
    kind,
    cells,
    condition,
  }: { kind: SegmentKind; cells: number[]; condition?: SQL },
) {
  const nearby = tx
    .select({ segmentId: segmentSamples.segmentId })
    .from(segmentSamples)
    .where(inArray(segmentSamples.cell, selectValues(cells)))
    .groupBy(segmentSamples.segmentId)
    .having(sql`${count()} >= ${MIN_SAMPLE_COUNTS[kind]}`)
    .as('nearby');
  return tx
    .select({
      id: segments.id,
      geometry: segments.geometry,
      sourceRideId: segments.sourceRideId,
      hasPrecedence:
        sql`${rides.id} IS NULL OR ${compareRideOrder('<', ride)}`.mapWith(
          Boolean,
        ),
    })
    .from(nearby)
    .crossJoin(segments)
    .leftJoin(rides, eq(rides.id, segments.sourceRideId))
    .where(
      and(
        eq(segments.id, nearby.segmentId),
        eq(segments.kind, kind),
        condition,
      ),
    )
    .orderBy(rides.startedAt, rides.id);
}

export async function selectSegmentView(
  tx: Transaction,
  segmentId: string,
): Promise<CourseView> {
  const [{ view }] = await tx
    .select({ view: segmentViews.view })
    .from(segmentViews)
    .where(eq(segmentViews.segmentId, segmentId));
  return view;
}

async function insertSegment(
  tx: Transaction,
  segment: SegmentDefinition,
  origin: { sourceRideId: string } | { name: string },
) {
  const { id: segmentId, kind, geometry, view } = segment;
  await tx
    .insert(segments)
    .values({ id: segmentId, kind, geometry, ...origin });
  await tx
    .insert(segmentViews)
    .values({ segmentId, view, thumbnail: createThumbnail(view.route) });
  await tx
    .insert(segmentSamples)
    .values(computeSampleCells(segment).map((cell) => ({ segmentId, cell })));
}

/** Makes `definitions` the segments that `ride` defines, and queues the rides that the difference affects. */
export async function replaceDefinedSegments(
  tx: Transaction,
  ride: RideCursor,
  definitions: SegmentDefinition[],
): Promise<void> {
  const getKey = ({
    id,
    geometry,
  }: Pick<SegmentDefinition, 'id' | 'geometry'>) =>
    JSON.stringify([id, geometry]);
  const additions = new Map(
    definitions.map((segment) => [getKey(segment), segment]),
  );
  const storedSegments = await tx
    .select()
    .from(segments)
    .where(eq(segments.sourceRideId, ride.id));
  for (const segment of storedSegments) {
    if (!additions.delete(getKey(segment)))
      await tx.delete(segments).where(eq(segments.id, segment.id));
  }

  for (const segment of additions.values()) {
    await insertSegment(tx, segment, { sourceRideId: ride.id });
    const isNear = isRideNearSegment(segment);
    await queueRides(
      tx,
      STAGES.segments,
      and(compareRideOrder('>', ride), isNear),
    );
    if (segment.kind === 'climb')
      await queueRides(
        tx,
        STAGES.backfill,
        and(compareRideOrder('<', ride), isNear),
      );
  }
}

/** A named climb leaves its source ride, so its id, ends and name outlast any change to the rides. */
export async function upsertNamedClimb(
  tx: Transaction,
  { name, ...climb }: NamedClimb,
): Promise<void> {
  const segment = { ...climb, kind: 'climb' } as const;
  const isNear = isRideNearSegment(segment);
  const updatedRows = await tx
    .update(segments)
    .set({ name, sourceRideId: null })
    .where(eq(segments.id, climb.id))
    .returning({ id: segments.id });
  if (updatedRows.length === 0) {
    await insertSegment(tx, segment, { name });
    return queueRides(tx, STAGES.segments, isNear);
  }
  // Its attempts stand, but it now precedes the climbs that rides define, and may replace one.
  const sourceRideIds = tx
    .select({ id: segments.sourceRideId })
    .from(segments)
    .where(eq(segments.kind, 'climb'));
  await queueRides(
    tx,
    STAGES.segments,
    and(inArray(rides.id, sourceRideIds), isNear),
  );
}
