import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { parseArgs } from 'node:util';

import { ORGANISER_CLAIM } from '@/lib/contracts/organiserCalls';

const USAGE =
  'Usage: npm run grant-organiser -w functions -- --project ID --email ADDRESS [--revoke]';

/** Needs Application Default Credentials that may administer the project's users. */
async function setOrganiserClaim(): Promise<void> {
  const { project, email, revoke } = parseArgs({
    options: {
      project: { type: 'string' },
      email: { type: 'string' },
      revoke: { type: 'boolean' },
    },
  }).values;
  if (!project || !email) throw new Error(USAGE);

  const auth = getAuth(initializeApp({ projectId: project }));
  const { uid, customClaims } = await auth.getUserByEmail(email.trim());
  await auth.setCustomUserClaims(uid, {
    ...customClaims,
    [ORGANISER_CLAIM]: !revoke,
  });
  console.log(
    `Set ${ORGANISER_CLAIM}=${!revoke} for ${email} (uid ${uid}), effective from the next ID token.`,
  );
}

setOrganiserClaim().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
