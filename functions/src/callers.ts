import type { CallableRequest } from 'firebase-functions/https';

import { CallError } from '@/lib/contracts/failures';
import { ORGANISER_CLAIM } from '@/lib/contracts/organiserCalls';

/** Returns the uid of any signed-in user, anonymous ones included. */
export function requireUser({ auth }: CallableRequest): string {
  if (!auth) throw new CallError('unauthenticated');
  return auth.uid;
}

/** Refuses a guest. */
export function requireAccount(request: CallableRequest): string {
  if (request.auth?.token.firebase.sign_in_provider === 'anonymous')
    throw new CallError('unauthenticated');
  return requireUser(request);
}

export function requireOrganiser(request: CallableRequest): string {
  const uid = requireUser(request);
  if (request.auth?.token[ORGANISER_CLAIM] !== true)
    throw new CallError('not_organiser');
  return uid;
}

/** Google's front end appends the address that it saw. The client controls any earlier ones. */
export function getClientAddress({ rawRequest }: CallableRequest): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
}
