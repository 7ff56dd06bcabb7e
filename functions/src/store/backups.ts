import { db } from '@/functions/src/store/documents';
import { getProfilePath } from '@/lib/contracts/backup';

/** The profile document goes first: without it, the rules refuse every write below it. */
export async function eraseBackup(uid: string): Promise<void> {
  const profileRef = db.doc(getProfilePath(uid));
  await profileRef.delete();
  await db.recursiveDelete(profileRef);
}
