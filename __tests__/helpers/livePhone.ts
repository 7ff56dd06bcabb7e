import { range } from 'd3-array';

import { createTestEvent } from '@/__tests__/helpers/emulatorEvent';
import { openLink } from '@/__tests__/helpers/emulatorViewer';
import {
  interceptFetch,
  throwNetworkError,
} from '@/__tests__/helpers/interceptFetch';
import {
  createFix,
  createLocation,
  createTestPhone,
  START_TIME,
} from '@/__tests__/helpers/testPhone';
import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';
import { encodeCourse } from '@/lib/contracts/courseCodec';
import * as riderCalls from '@/lib/contracts/riderCalls';
import { parseShareLink } from '@/lib/contracts/shareLink';

/** The line that the test phone rides between two elapsed times, at 8 m/s. */
export const createStraightCourse = (fromS, toS) =>
  encodeCourse([fromS, toS].map(createFix));

/** The phone passes the stops after 100 s and 200 s, and finishes after 400 s. */
export const createLiveEvent = (overrides = {}) =>
  createTestEvent({
    name: 'North Road Classic',
    course: createStraightCourse(0, 400),
    restStops: [
      { name: 'Mill', distanceM: 800 },
      { name: 'Café', distanceM: 1600 },
    ],
    ...overrides,
  });

export const toElapsedS = ({ t }) => (t - START_TIME) / 1000;

export async function waitUntil(isDone) {
  while (!(await isDone()))
    await new Promise((resolve) => setTimeout(resolve, 20));
}

function getRequestName(url, body) {
  if (url.includes(':commit'))
    return body.includes('/feeds/') ? 'feed' : 'history';
  if (url.includes(':runQuery') || url.includes(':batchGet')) return 'read';
  const name = url.split('/').at(-1);
  return name in riderCalls ? name : null;
}

/** Records and disturbs the requests of riders, for each test of the calling file. */
export function interceptRiderRequests() {
  const network = {
    /** 'online', 'offline', 'replyLost', or 'hung' until `releaseRequests`. */
    condition: 'online',
    /** The requests that reached the server, in order. */
    requests: [],
    hungRequests: [],
    getWrites: () =>
      network.requests.filter(
        (name) => !['read', 'getViewerCount'].includes(name),
      ),
    releaseRequests: () =>
      Promise.all(network.hungRequests.splice(0).map((release) => release())),
  };

  async function applyCondition({ url, body }, sendRequest) {
    const name = getRequestName(url, body);
    if (!name) return sendRequest();
    const recordAndSend = () => {
      network.requests.push(name);
      return sendRequest();
    };
    const { condition } = network;
    if (condition === 'online') return recordAndSend();
    if (condition === 'hung')
      return new Promise((resolve) =>
        network.hungRequests.push(() => recordAndSend().then(resolve)),
      );
    if (condition === 'replyLost') await recordAndSend();
    throwNetworkError();
  }

  beforeEach(() => {
    Object.assign(network, {
      condition: 'online',
      requests: [],
      hungRequests: [],
    });
  });
  afterEach(() => network.releaseRequests());
  interceptFetch(applyCondition);
  return network;
}

let lastBib = 0;

/** A test phone that has claimed a bib and shared its link. */
export async function joinEvent(
  event,
  { backend = createEmulatorBackend(), bib = ++lastBib } = {},
) {
  const phone = await createTestPhone({ backend });
  await phone.events.lookUpEvent(event.code);
  const entryId = await phone.events.claimBib({ eventCode: event.code, bib });

  Object.assign(phone, {
    entryId,
    bib,
    flushUploads: () => phone.uploader.flushUploadQueue(),
    startEventRide: () =>
      phone.recorder.startRide({ eventEntryId: entryId, name: event.name }),
    getStatus: async () => (await phone.events.listJoinedEvents())[0]?.entry,
    countQueued: () => phone.queryValue('SELECT count(*) FROM queuedPositions'),

    /** Delivers one fix a second, both ends included, and waits for the uploads. */
    async playRide(fromS, toS, coords = {}) {
      for (const elapsedS of range(fromS, toS + 1))
        await phone.deliverBatch(elapsedS, [createLocation(elapsedS, coords)]);
      await phone.flushUploads();
    },

    async shareLink() {
      await phone.events.shareLink(entryId);
      phone.link = parseShareLink(new URL(phone.share.links.at(-1).url).hash);
    },

    /** What a supporter gets with the link that was shared last. */
    openSharedLink: () => openLink(phone.link),
  });
  await phone.shareLink();
  return phone;
}

/** A phone whose event ride has been uploaded up to `toS`. */
export async function startLiveRide(event, toS = 20) {
  const phone = await joinEvent(event);
  await phone.startEventRide();
  await phone.playRide(0, toS);
  return phone;
}
