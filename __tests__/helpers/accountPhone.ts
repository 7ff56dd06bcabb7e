import { randomUUID } from 'node:crypto';

import { range } from 'd3-array';

import {
  interceptFetch,
  throwNetworkError,
} from '@/__tests__/helpers/interceptFetch';
import { joinEvent } from '@/__tests__/helpers/livePhone';
import { createTestPhone } from '@/__tests__/helpers/testPhone';
import { createFakeSignInProviders } from '@/dev/fakes/createFakeSignInProviders';
import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';

/** A guest's phone on the emulators, with a bib in `event` if one is given. */
export async function createAccountPhone({
  testAccountName = `${randomUUID()}`,
  event = null,
} = {}) {
  const phone = event
    ? await joinEvent(event)
    : await createTestPhone({ backend: createEmulatorBackend() });
  const { launchApp } = phone;
  const providers = createFakeSignInProviders(() => phone);
  Object.assign(phone.signInProviders, providers);
  let rideCount = 0;

  return Object.assign(phone, {
    testAccountName,
    signInOutcome: 'accepted',
    getUser: () => phone.backend.getClients().auth.currentUser,
    countRides: () => phone.queryValue('SELECT count(*) FROM rides'),
    listBibs: async () =>
      (await phone.events.listJoinedEvents()).map(({ entry }) => entry.bib),

    /** Resolves with the uid once the first sync has ended. */
    async signIn(providerId = 'google.com') {
      await phone.account.signIn(providerId);
      await phone.backup.syncNow();
      return phone.getUser().uid;
    },

    async restartApp() {
      launchApp();
      Object.assign(phone.signInProviders, providers);
      await phone.account.resumeWork();
    },

    async recordRide() {
      const startS = ++rideCount * 1000;
      phone.setElapsed(startS);
      await phone.recorder.startRide();
      await phone.deliverEach(range(startS, startS + 20));
      return phone.recorder.finishRide();
    },
  });
}

/** Lets each test of the calling file disturb the requests whose URL matches a pattern. */
export function interceptRequests() {
  let fault;
  const network = {
    urls: [],
    /** `onFailure` runs just before the request rejects. */
    failRequests(pattern, { isDelivered = false, onFailure = () => {} } = {}) {
      async function handleRequest(sendRequest) {
        if (isDelivered) await sendRequest();
        onFailure();
        throwNetworkError();
      }
      fault = { pattern, handleRequest };
    },
    /** Resolves, once the request is made, with a function that sends it. */
    holdRequest: (pattern) =>
      new Promise((onHold) => {
        const handleRequest = (sendRequest) =>
          new Promise(onHold).then(sendRequest);
        fault = { pattern, handleRequest };
      }),
    restoreRequests: () => (fault = undefined),
  };

  beforeEach(() => {
    network.urls = [];
    network.restoreRequests();
  });
  interceptFetch(({ url }, sendRequest) => {
    network.urls.push(url);
    return fault?.pattern.test(url)
      ? fault.handleRequest(sendRequest)
      : sendRequest();
  });
  return network;
}
