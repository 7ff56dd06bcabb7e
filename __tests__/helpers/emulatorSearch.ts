import { getAuth } from 'firebase-admin/auth';

import { adminApp } from '@/dev/firebase/accounts';
import { getEmulatorOrigin, PROJECT_ID } from '@/dev/firebase/emulatorSettings';

const DOCUMENTS_URL = `${getEmulatorOrigin('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

/** The paths of the documents, in any collection, whose path or fields contain one of `terms`. */
export async function searchDatabase(...terms: string[]): Promise<string[]> {
  const response = await fetch(`${DOCUMENTS_URL}:runQuery`, {
    method: 'POST',
    // The emulator's fixed token for administrators, which the Admin SDK also sends.
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({
      structuredQuery: { from: [{ allDescendants: true }] },
    }),
  });
  if (!response.ok)
    throw new Error(`runQuery returned HTTP status ${response.status}`);
  return (await response.json())
    .flatMap(({ document }) => document ?? [])
    .filter((document) => {
      const text = JSON.stringify(document);
      return terms.some((term) => text.includes(term));
    })
    .map(({ name }) => name.split('/documents/')[1]);
}

export const hasAuthUser = async (uid: string) =>
  (await getAuth(adminApp).getUsers([{ uid }])).users.length > 0;
