import * as z from 'zod/mini';

import { type Callable, emptySchema, idSchema } from '@/lib/contracts/callable';

/** Stands for a user after the phone has lost that user's Auth session. It lasts as long as the user. */
const accountProofSchema = z.object({ uid: idSchema, token: idSchema });
export type AccountProof = z.output<typeof accountProofSchema>;

const entrySummarySchema = z.object({ id: idSchema, bib: z.int() });

/** The guest and the account each have an entry for one event. */
const entryConflictSchema = z.object({
  eventCode: z.string(),
  eventName: z.string(),
  guestEntry: entrySummarySchema,
  accountEntry: entrySummarySchema,
});
export type EntryConflict = z.output<typeof entryConflictSchema>;

export const createAccountProof = {
  name: 'createAccountProof',
  input: emptySchema,
  output: accountProofSchema,
} satisfies Callable;

/** Moves a guest's entries to the caller, and deletes the guest once no conflict is left. */
export const transferEntries = {
  name: 'transferEntries',
  input: z.object({
    guestProof: accountProofSchema,
    /** Resolves one conflict. The other entry is erased. */
    keptEntryId: z.nullish(idSchema),
  }),
  output: z.object({ conflicts: z.array(entryConflictSchema) }),
} satisfies Callable;

export const deleteAccount = {
  name: 'deleteAccount',
  input: accountProofSchema,
  output: emptySchema,
  serverTimeoutS: 540,
} satisfies Callable;
