import { once } from 'node:events';
import { createRequire } from 'node:module';

import express from 'express';

import { wrapFetch } from '@/__tests__/helpers/interceptFetch';
import {
  EMULATOR_ENV,
  EMULATOR_HOST,
  EMULATOR_ORIGINS,
  getEmulatorOrigin,
} from '@/dev/firebase/emulatorSettings';

const realFetch = globalThis.fetch;
let functionsOrigin;

export const network = {
  /** Replace it to observe or disturb requests. */
  interceptRequest: (_request, sendRequest) => sendRequest(),
};

export { throwNetworkError } from '@/__tests__/helpers/interceptFetch';

async function fetchFromEmulator(input, init) {
  const url = String(input);
  if (!functionsOrigin || !EMULATOR_ORIGINS.includes(new URL(url).origin))
    throw new Error(`url (${url}) must be that of a running emulator`);
  return realFetch(
    url.replace(getEmulatorOrigin('functions'), functionsOrigin),
    init,
  );
}

// At import, because Firebase Auth keeps the `fetch` that it finds when it loads.
globalThis.fetch = wrapFetch(fetchFromEmulator, (request, sendRequest) =>
  network.interceptRequest(request, sendRequest),
);

/** Serves the real handlers here. The Functions emulator starts a process for each simultaneous call, then drops calls. */
export async function serveFunctions() {
  Object.assign(process.env, EMULATOR_ENV);
  const handlers = createRequire(__filename)('@/functions/src');
  const server = express()
    // The request limit of Cloud Functions.
    .use(express.json({ limit: '32mb' }))
    .post('/:project/:region/:name', (request, response) =>
      handlers[request.params.name](request, response),
    )
    .listen(0, EMULATOR_HOST);
  await once(server, 'listening');
  functionsOrigin = `http://${EMULATOR_HOST}:${server.address().port}`;
}
