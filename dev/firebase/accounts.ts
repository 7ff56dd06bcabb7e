import { randomUUID } from 'node:crypto';

import { signInWithEmailAndPassword } from 'firebase/auth';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';
import { EMULATOR_ENV, PROJECT_ID } from '@/dev/firebase/emulatorSettings';
import type { Login } from '@/dev/firebase/testLogin';
import { ORGANISER_CLAIM } from '@/lib/contracts/organiserCalls';
import type { FirebaseClients } from '@/types/services';

Object.assign(process.env, EMULATOR_ENV);
export const adminApp = initializeApp({ projectId: PROJECT_ID }, 'dev');
const adminAuth = getAuth(adminApp);

/** Creates a password account in the Auth emulator, unless `email` has one. */
export async function createAccount({
  email = `${randomUUID()}@example.com`,
  password = randomUUID(),
  isOrganiser = false,
}: Partial<Login> & { isOrganiser?: boolean } = {}): Promise<Login> {
  const { uid } = await adminAuth
    .getUserByEmail(email)
    .catch(() => adminAuth.createUser({ email, password }));
  if (isOrganiser) {
    await adminAuth.setCustomUserClaims(uid, { [ORGANISER_CLAIM]: true });
  }
  return { email, password };
}

export type Organiser = FirebaseClients & { login: Login };

/** Returns clients that are signed in as an organiser, by default a new one. */
export async function createOrganiser(fixedLogin?: Login): Promise<Organiser> {
  const login = await createAccount({ ...fixedLogin, isOrganiser: true });
  const clients = createEmulatorBackend().getClients();
  await signInWithEmailAndPassword(clients.auth, login.email, login.password);
  return { ...clients, login };
}
