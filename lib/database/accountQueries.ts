import type { Transaction } from '@/lib/database/database';
import { accountState, type AccountState } from '@/lib/database/schema';

export async function selectAccountState(
  tx: Transaction,
): Promise<AccountState> {
  const [state] = await tx.select().from(accountState);
  return state;
}

export async function updateAccountState(
  tx: Transaction,
  changes: Partial<AccountState>,
): Promise<void> {
  await tx.update(accountState).set(changes);
}
