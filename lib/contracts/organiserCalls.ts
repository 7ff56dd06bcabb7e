import * as z from 'zod/mini';

import { type Callable, emptySchema } from '@/lib/contracts/callable';
import {
  bibSchema,
  eventCodeSchema,
  eventSchema,
  teamNameSchema,
} from '@/lib/contracts/event';
import { eventInputSchema, MAX_COURSE_BYTES } from '@/lib/contracts/eventInput';
import { teamCodeSchema } from '@/lib/contracts/spectatorCalls';

/** The custom claim, with the value true, that every call here requires. */
export const ORGANISER_CLAIM = 'organiser';

const codeInputSchema = z.object({ code: eventCodeSchema });

export const eventSummarySchema = z.omit(eventSchema, { course: true });
export type EventSummary = z.output<typeof eventSummarySchema>;

const bibClaimSchema = z.object({
  bib: z.int(),
  team: z.nullable(z.string()),
  claimedAt: z.number(),
});
export type BibClaim = z.output<typeof bibClaimSchema>;

/** All that an organiser learns about teams and riders. */
const rosterSchema = z.object({
  teamCodes: z.array(z.object({ team: z.string(), teamCode: z.string() })),
  claims: z.array(bibClaimSchema),
});
export type Roster = z.output<typeof rosterSchema>;

export const createEvent = {
  name: 'createEvent',
  input: eventInputSchema,
  output: eventSummarySchema,
  maxInputBytes: MAX_COURSE_BYTES + 100_000,
} satisfies Callable;

export const updateEvent = { ...createEvent, name: 'updateEvent' };

export const deleteEvent = {
  name: 'deleteEvent',
  input: codeInputSchema,
  output: emptySchema,
} satisfies Callable;

export const listOwnEvents = {
  name: 'listOwnEvents',
  input: emptySchema,
  output: z.object({ events: z.array(eventSummarySchema) }),
} satisfies Callable;

export const getOwnEvent = {
  name: 'getOwnEvent',
  input: codeInputSchema,
  output: eventSchema,
} satisfies Callable;

export const getRoster = {
  name: 'getRoster',
  input: codeInputSchema,
  output: rosterSchema,
} satisfies Callable;

export const replaceTeamCode = {
  name: 'replaceTeamCode',
  // `teamCode` is the code to retire, so a repeated call keeps its replacement.
  input: z.extend(codeInputSchema, {
    team: teamNameSchema,
    teamCode: teamCodeSchema,
  }),
  output: rosterSchema,
} satisfies Callable;

export const releaseBib = {
  name: 'releaseBib',
  // `claimedAt` identifies the claim, so a repeated call spares the bib's next rider.
  input: z.extend(codeInputSchema, { bib: bibSchema, claimedAt: z.number() }),
  output: rosterSchema,
} satisfies Callable;
