import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AccountProof, EntryConflict } from '@/lib/contracts/account';
import type { Identity, ProviderId, SessionEndCause } from '@/types/account';

/** Has exactly one row. */
export const accountState = sqliteTable('accountState', {
  identity: text({ mode: 'json' }).$type<Identity>(),
  /** Set while Firebase Auth may hold a user that `identity` does not name yet. */
  pendingProviderId: text().$type<ProviderId>(),
  pendingSignOut: text({ mode: 'json' }).$type<{ shouldKeepRides: boolean }>(),
  /** The former guest, until the account has all of that guest's entries. */
  guestProof: text({ mode: 'json' }).$type<AccountProof>(),
  conflicts: text({ mode: 'json' }).$type<EntryConflict[]>().notNull(),
  isEntrySyncPending: integer({ mode: 'boolean' }).notNull(),
  sessionEndCause: text().$type<SessionEndCause>(),
  /** The users to delete, until the server confirms it. */
  deletionProofs: text({ mode: 'json' }).$type<AccountProof[]>().notNull(),
  isLocalErasePending: integer({ mode: 'boolean' }).notNull(),
});

export type AccountState = typeof accountState.$inferSelect;
