import * as z from 'zod/mini';

import {
  type Callable,
  countSchema,
  emptySchema,
  idSchema,
} from '@/lib/contracts/callable';
import { entrySchema, shareModeSchema } from '@/lib/contracts/entry';
import {
  bibSchema,
  eventCodeSchema,
  teamNameSchema,
} from '@/lib/contracts/event';
import { createLineSchema } from '@/lib/contracts/typedText';

export const MAX_CANCELLED_REQUEST_COUNT = 10;

const displayNameSchema = createLineSchema(40);

const entryInputSchema = z.object({ entryId: idSchema });
const rideInputSchema = z.extend(entryInputSchema, { rideId: idSchema });
/** `requestId` is new for each action of the rider, and the same in each retry. */
const sharingInputSchema = z.extend(entryInputSchema, { requestId: idSchema });

export const claimBib = {
  name: 'claimBib',
  input: z.object({
    eventCode: eventCodeSchema,
    bib: bibSchema,
    team: z.nullish(teamNameSchema),
    displayName: z.nullish(displayNameSchema),
  }),
  output: entrySchema,
} satisfies Callable;

export const setShareMode = {
  name: 'setShareMode',
  input: z.extend(sharingInputSchema, {
    shareMode: shareModeSchema,
    /** Replaces the entry's team when given. */
    team: z.nullish(teamNameSchema),
    /** Requests that this one replaces. They are ignored if they still arrive. */
    cancelledRequestIds: z.nullish(
      z.array(idSchema).check(z.maxLength(MAX_CANCELLED_REQUEST_COUNT)),
    ),
  }),
  output: entrySchema,
} satisfies Callable;

export const revokeShareKey = {
  name: 'revokeShareKey',
  input: sharingInputSchema,
  output: entrySchema,
} satisfies Callable;

export const leaveEvent = {
  name: 'leaveEvent',
  input: entryInputSchema,
  output: emptySchema,
} satisfies Callable;

export const startEventRide = {
  name: 'startEventRide',
  // A duration, because the ride may have started offline on a wrong clock.
  input: z.extend(rideInputSchema, {
    startedAgoMs: z.number().check(z.gte(0)),
    /** The rider has finished and set off again, so this ride replaces the finished track. */
    isRepeat: z.optional(z.boolean()),
  }),
  output: entrySchema,
} satisfies Callable;

export const finishEventRide = {
  name: 'finishEventRide',
  input: rideInputSchema,
  output: entrySchema,
} satisfies Callable;

export const eraseRideTrack = {
  name: 'eraseRideTrack',
  input: rideInputSchema,
  output: entrySchema,
} satisfies Callable;

export const getViewerCount = {
  name: 'getViewerCount',
  input: entryInputSchema,
  output: z.object({ viewerCount: countSchema, eventRevision: z.int() }),
} satisfies Callable;
