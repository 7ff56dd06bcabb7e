import * as z from 'zod/mini';

import { type Callable, countSchema, idSchema } from '@/lib/contracts/callable';
import { eventSchema } from '@/lib/contracts/event';
import { livePositionSchema, openFeedSchema } from '@/lib/contracts/feed';
import { shareLinkSchema } from '@/lib/contracts/shareLink';
import { normalizeCode } from '@/lib/contracts/typedText';

export const HEARTBEAT_INTERVAL_MS = 30_000;

/** Crockford's base 32, which has no I, L, O or U. */
export const TEAM_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const TEAM_CODE_LENGTH = 8;

export const teamCodeSchema = z.string().check(
  z.overwrite((text) =>
    normalizeCode(text).replace(/O/g, '0').replace(/[IL]/g, '1'),
  ),
  z.regex(
    new RegExp(`^[A-Z\\d]{${TEAM_CODE_LENGTH}}$`),
    `A team code has ${TEAM_CODE_LENGTH} letters or digits.`,
  ),
);

/** The code is withheld because it lets its holder claim bibs. */
const spectatorEventSchema = z.omit(eventSchema, {
  code: true,
  minBib: true,
  maxBib: true,
  teams: true,
});

/** The page reads `courseLengthM` from the feed alone. */
const trackSchema = z.array(
  z.omit(livePositionSchema, { courseLengthM: true }),
);

export const authorizeSpectator = {
  name: 'authorizeSpectator',
  input: z.object({
    link: shareLinkSchema,
    viewerId: idSchema,
    teamCode: z.nullish(teamCodeSchema),
    teamToken: z.nullish(idSchema),
  }),
  output: z.object({
    event: spectatorEventSchema,
    rider: z.object({
      bib: z.int(),
      displayName: z.nullable(z.string()),
      team: z.nullable(z.string()),
    }),
    feedId: idSchema,
    feed: openFeedSchema,
    positions: trackSchema,
    /** In team mode: replaces the team code in later calls, and is never rate-limited. */
    teamToken: z.nullable(idSchema),
    serverNow: z.number(),
  }),
} satisfies Callable;
export type SpectatorAccess = z.output<typeof authorizeSpectator.output>;

export const getMissedPositions = {
  name: 'getMissedPositions',
  input: z.object({ feedId: idSchema, fromIndex: countSchema }),
  output: z.object({ positions: trackSchema }),
} satisfies Callable;

export const sendHeartbeat = {
  name: 'sendHeartbeat',
  input: z.object({
    feedId: idSchema,
    viewerId: idSchema,
    isWatching: z.boolean(),
  }),
  output: z.object({ eventRevision: z.int(), serverNow: z.number() }),
} satisfies Callable;
