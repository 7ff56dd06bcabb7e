import { randomUUID } from 'node:crypto';

import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  createLiveDocuments,
  isAllowed,
  setUpRulesSuite,
} from '@/__tests__/helpers/emulatorRules';

const { connectAs, seedDocuments } = setUpRulesSuite();

const ANONYMOUS = { firebase: { sign_in_provider: 'anonymous' } };
const CALLERS = [
  ['the owner', 'owner', {}],
  ['an anonymous owner', 'owner', ANONYMOUS],
  ['another user', 'other', {}],
  ['an anonymous user', 'guest', ANONYMOUS],
  ['the organiser', 'organiser', { organiser: true }],
  ['a signed-out client', null, {}],
];

/** Collection, the operations allowed to its owner, and those allowed to anyone else. */
const COLLECTIONS = [
  ['events', ['get'], ['get']],
  ['events/{id}/bibClaims', [], []],
  ['events/{id}/riders', [], []],
  ['eventSecrets', [], []],
  ['entries', ['get', 'listOwn'], []],
  [
    'entries/{id}/livePositions',
    ['get', 'list', 'listOwn', 'create', 'update'],
    [],
  ],
  ['feeds', ['get', 'update'], ['get']],
  ['feeds/{id}/viewers', [], []],
  // A backup is written only in commits, which backupWrites.test.ts covers.
  ['profiles', ['get'], []],
  ['profiles/owner/rides', ['get', 'list', 'listOwn'], []],
  ['profiles/owner/rides/{id}/fixBatches', ['get', 'list', 'listOwn'], []],
  ['profiles/owner/climbs', ['get', 'list', 'listOwn'], []],
  ['profiles/owner/unknownCollection', [], []],
  ['rateLimits', [], []],
  ['unknownCollection', [], []],
];

describe.each(CALLERS)('%s', (_, uid, claims) => {
  let db;
  beforeAll(() => {
    db = connectAs(uid, claims);
  });

  test.each(COLLECTIONS)(
    'has only the expected access to %s',
    async (template, ownerOperations, otherOperations) => {
      const id = randomUUID();
      const path = template.replace('{id}', id);
      const name = path.split('/').at(-1);
      const { entry, feed, feedUpdate, chunk } = createLiveDocuments(
        id,
        'owner',
      );
      // Every write is well-formed, so that only the caller decides the result.
      const {
        storedId = id,
        newId = uid ?? 'new',
        stored = { ...entry, organiserUid: 'organiser' },
        created = { uid, organiserUid: uid },
        update = { name: 'Changed' },
      } = {
        feeds: {
          stored: feed,
          created: { ...feed, ...feedUpdate },
          update: feedUpdate,
        },
        livePositions: {
          storedId: 'ride_0',
          newId: 'ride_1',
          stored: chunk,
          created: { ...chunk, chunkIndex: 1 },
          update: chunk,
        },
        profiles: { storedId: 'owner' },
        riders: { storedId: 'owner', newId: 'other' },
      }[name] ?? {};
      await seedDocuments({
        [`entries/${id}`]: entry,
        [`${path}/${storedId}`]: stored,
      });

      const storedRef = doc(db, path, storedId);
      const operations = {
        get: () => getDocFromServer(storedRef),
        list: () => getDocsFromServer(collection(db, path)),
        listOwn: () =>
          getDocsFromServer(
            query(collection(db, path), where('uid', '==', 'owner')),
          ),
        listGroup: () => getDocsFromServer(collectionGroup(db, name)),
        create: () => setDoc(doc(db, path, newId), created),
        update: () => updateDoc(storedRef, update),
        delete: () => deleteDoc(storedRef),
      };
      const allowedOperations = [];
      for (const [operation, send] of Object.entries(operations))
        if (await isAllowed(send())) allowedOperations.push(operation);

      const isOwner =
        uid === 'owner' &&
        !(claims === ANONYMOUS && path.startsWith('profiles'));
      expect(allowedOperations).toEqual(
        isOwner ? ownerOperations : otherOperations,
      );
    },
  );

  test('can see that an entry is missing only if signed in', async () => {
    expect(await isAllowed(getDocFromServer(doc(db, 'entries/missing')))).toBe(
      uid !== null,
    );
  });
});
