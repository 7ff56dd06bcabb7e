import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import * as z from 'zod/mini';

import { getDistanceM } from '@/lib/analysis/geometry';
import { CLIMB_MATCH_RADIUS_M } from '@/lib/analysis/log/climbAttempts';
import { insertClimbRecord } from '@/lib/backup/records';
import { climbDocumentSchema, climbViewSchema } from '@/lib/contracts/backup';
import type { Transaction } from '@/lib/database/database';
import { rides, segments, segmentViews } from '@/lib/database/schema';
import { RideFileError } from '@/lib/formats/RideFileError';
import { upsertNamedClimb } from '@/lib/log/segmentStore';
import type { SegmentGeometry } from '@/types/log';

export const MANIFEST_FILE_NAME = 'wheelwake.json';

/** What an export holds besides its rides. A start time identifies a ride, since an import gives it a new id. */
const manifestSchema = z.object({
  climbs: z.array(z.extend(climbDocumentSchema, { view: climbViewSchema })),
  ghostLinks: z.array(
    z.object({ startedAt: z.number(), ghostStartedAt: z.number() }),
  ),
});

export type Manifest = z.output<typeof manifestSchema>;

/** Null if it would be empty. */
export async function selectManifest(
  tx: Transaction,
): Promise<Manifest | null> {
  const climbs = await tx
    .select({
      name: sql<string>`${segments.name}`,
      geometry: segments.geometry,
      view: segmentViews.view,
    })
    .from(segments)
    .innerJoin(segmentViews, eq(segmentViews.segmentId, segments.id))
    .where(isNotNull(segments.name));
  const ghosts = alias(rides, 'ghosts');
  const ghostLinks = await tx
    .select({ startedAt: rides.startedAt, ghostStartedAt: ghosts.startedAt })
    .from(rides)
    .innerJoin(ghosts, eq(ghosts.id, rides.ghostRideId));
  return climbs.length + ghostLinks.length > 0 ? { climbs, ghostLinks } : null;
}

export function parseManifest(bytes: Uint8Array): Manifest {
  try {
    return manifestSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new RideFileError(
      'corruptArchive',
      'The archive’s climb names and ghost links couldn’t be read.',
    );
  }
}

const hasSameEnds = (a: SegmentGeometry, b: SegmentGeometry) =>
  getDistanceM(a.start, b.start) <= CLIMB_MATCH_RADIUS_M &&
  getDistanceM(a.end, b.end) <= CLIMB_MATCH_RADIUS_M;

/** Adds what the log lacks, and changes no name or link that it has. */
export async function applyManifest(
  tx: Transaction,
  { climbs, ghostLinks }: Manifest,
  createId: () => string,
): Promise<void> {
  const namedClimbs = await tx
    .select()
    .from(segments)
    .where(isNotNull(segments.name));
  for (const climb of climbs) {
    if (
      namedClimbs.some(({ geometry }) => hasSameEnds(geometry, climb.geometry))
    )
      continue;
    const id = createId();
    await upsertNamedClimb(tx, { ...climb, id });
    await insertClimbRecord(tx, id);
  }

  for (const { startedAt, ghostStartedAt } of ghostLinks) {
    await tx
      .update(rides)
      .set({
        ghostRideId: sql`(SELECT id FROM ${rides} AS ghosts
          WHERE ghosts.startedAt = ${ghostStartedAt} AND ghosts.id <> ${rides}.id)`,
      })
      .where(and(eq(rides.startedAt, startedAt), isNull(rides.ghostRideId)));
  }
}
