import type { AccountClient } from '@/lib/account/accountClient';
import {
  selectAccountState,
  updateAccountState,
} from '@/lib/database/accountQueries';
import type { Database } from '@/lib/database/database';
import { limitRequestTime } from '@/lib/firebase/requests';

export type ServerEraser = ReturnType<typeof createServerEraser>;

/** Deletes the users of `deletionProofs`. A long history takes the server minutes, so a request outlasts its caller's wait. */
export function createServerEraser(
  { runTransaction }: Database,
  client: AccountClient,
  onChange: () => void,
) {
  let erasure: Promise<void> | undefined;

  const selectNextProof = async () =>
    (await runTransaction(selectAccountState)).deletionProofs.at(0);

  async function deleteUsers() {
    for (;;) {
      const proof = await selectNextProof();
      if (!proof) return;
      await client.deleteAccount(proof);
      await runTransaction(async (tx) => {
        const { deletionProofs } = await selectAccountState(tx);
        await updateAccountState(tx, {
          deletionProofs: deletionProofs.filter(({ uid }) => uid !== proof.uid),
        });
      });
    }
  }

  return {
    isRunning: () => erasure !== undefined,

    async eraseServerData(): Promise<void> {
      if (!(await selectNextProof())) return;
      erasure ??= deleteUsers().finally(() => {
        erasure = undefined;
        onChange();
      });
      await limitRequestTime(erasure).finally(onChange);
    },
  };
}
