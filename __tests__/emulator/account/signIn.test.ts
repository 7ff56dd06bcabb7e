import { onAuthStateChanged } from 'firebase/auth';

import {
  createAccountPhone,
  interceptRequests,
} from '@/__tests__/helpers/accountPhone';
import { expectRefusal } from '@/__tests__/helpers/emulatorEvent';
import {
  hasAuthUser,
  searchDatabase,
} from '@/__tests__/helpers/emulatorSearch';
import { createLiveEvent, waitUntil } from '@/__tests__/helpers/livePhone';
import { getRoster } from '@/lib/contracts/organiserCalls';

const network = interceptRequests();

let fixture, event;
beforeAll(async () => {
  fixture = await createLiveEvent();
  event = fixture.event;
});

const getIdentity = async (phone) => (await phone.account.getStatus()).identity;

async function expectRevokeToApply(phone) {
  await phone.openSharedLink();
  await phone.events.revokeShareKey(phone.entryId);
  await phone.flushUploads();
  await expectRefusal(phone.openSharedLink(), 'link_invalid');
}

describe('sign-in', () => {
  test.each(['apple.com', 'google.com'])(
    'with %s uploads the guest rides and survives a restart',
    async (providerId) => {
      const phone = await createAccountPhone();
      await phone.recordRide();
      await phone.account.resumeWork();
      expect(network.urls).toEqual([]);

      const uid = await phone.signIn(providerId);
      await phone.restartApp();
      await phone.recordRide();
      await phone.backup.syncNow();
      expect(await getIdentity(phone)).toMatchObject({ uid, providerId });
      expect(await phone.backup.getStatus()).toMatchObject({
        state: 'idle',
        backedUpRideCount: 2,
      });
    },
  );

  test.each(['cancelled', 'refused', 'unreachable'])(
    'leaves a guest with a working entry when %s',
    async (reason) => {
      const phone = await createAccountPhone({ event });
      if (reason === 'unreachable') network.failRequests(/./);
      else phone.signInOutcome = reason;
      await expectRefusal(phone.signIn(), reason);
      network.restoreRequests();

      expect(await getIdentity(phone)).toBeNull();
      expect((await phone.backup.getStatus()).uid).toBeNull();
      await expectRevokeToApply(phone);
    },
  );

  test('completes after a kill between Firebase Auth and SQLite', async () => {
    const phone = await createAccountPhone({ event });
    const unsubscribe = onAuthStateChanged(
      phone.backend.getClients().auth,
      (user) => {
        if (!user.isAnonymous) phone.killApp();
      },
    );
    await expect(phone.signIn()).rejects.toThrow('killed');
    unsubscribe();

    await phone.restartApp();
    expect(await getIdentity(phone)).toMatchObject({
      uid: phone.getUser().uid,
    });
    await expectRevokeToApply(phone);
  });

  test('and sign-out are refused during an event ride', async () => {
    const phone = await createAccountPhone({ event });
    await phone.startEventRide();
    await expectRefusal(phone.signIn(), 'eventRideActive');
    await phone.recorder.discardRide();
    await phone.flushUploads();

    await phone.signIn();
    await phone.startEventRide();
    await expectRefusal(
      phone.account.signOut({ shouldKeepRides: true }),
      'eventRideActive',
    );
    await phone.playRide(0, 20);
    expect((await phone.openSharedLink()).positions).toHaveLength(3);
  });
});

describe('guest entries', () => {
  test('move to the account, reach its other phones and leave no guest', async () => {
    const phone = await createAccountPhone({ event });
    const guestUid = phone.getUser().uid;
    await phone.signIn();
    expect(await searchDatabase(guestUid)).toEqual([]);
    expect(await hasAuthUser(guestUid)).toBe(false);

    const secondPhone = await createAccountPhone({
      testAccountName: phone.testAccountName,
    });
    await secondPhone.signIn();
    expect(await secondPhone.listBibs()).toEqual([phone.bib]);
    await expectRevokeToApply(phone);
  });

  test.each([false, true])(
    'keep a queued revoke through a failed transfer (isDelivered: %s)',
    async (isDelivered) => {
      const phone = await createAccountPhone({ event });
      network.failRequests(/transferEntries/, { isDelivered });
      await phone.signIn();
      await phone.events.revokeShareKey(phone.entryId);
      await phone.flushUploads();
      expect(await phone.getStatus()).toMatchObject({
        state: 'active',
        isRevokePending: true,
      });

      network.restoreRequests();
      await phone.restartApp();
      await phone.flushUploads();
      await expectRefusal(phone.openSharedLink(), 'link_invalid');
      expect(await phone.getStatus()).toMatchObject({
        state: 'active',
        isRevokePending: false,
      });
    },
  );

  test('retry a failed transfer from the fixes of an event ride', async () => {
    const phone = await createAccountPhone({ event });
    network.failRequests(/transferEntries/);
    await phone.signIn();
    await phone.startEventRide();
    await phone.playRide(0, 20);

    network.restoreRequests();
    await phone.playRide(21, 40);
    await waitUntil(async () => (await phone.countQueued()) === 0);
    await phone.flushUploads();
    expect((await phone.openSharedLink()).positions).toHaveLength(5);
  });

  test.each(['guest', 'account'])(
    'keep the %s entry in a conflict if the rider chooses it',
    async (choice) => {
      const first = await createAccountPhone({ event });
      await first.signIn();
      const second = await createAccountPhone({
        event,
        testAccountName: first.testAccountName,
      });
      const guestUid = second.getUser().uid;
      await second.signIn();
      await second.restartApp();
      expect((await second.account.getStatus()).conflicts).toEqual([
        {
          eventCode: event.code,
          eventName: event.name,
          guestEntry: { id: second.entryId, bib: second.bib },
          accountEntry: { id: first.entryId, bib: first.bib },
        },
      ]);
      await expectRefusal(
        second.account.signOut({ shouldKeepRides: true }),
        'conflictUnresolved',
      );

      const [kept, erased] =
        choice === 'guest' ? [second, first] : [first, second];
      const flushedBibs = [];
      jest
        .spyOn(second.uploader, 'flushUploadQueue')
        .mockImplementationOnce(async () =>
          flushedBibs.push(...(await second.listBibs())),
        );
      await second.account.resolveConflict(kept.entryId);
      expect(flushedBibs).toEqual(choice === 'guest' ? [kept.bib] : []);
      expect(await second.listBibs()).toEqual([kept.bib]);
      expect((await second.account.getStatus()).conflicts).toEqual([]);
      expect((await kept.openSharedLink()).rider.bib).toBe(kept.bib);
      expect(await searchDatabase(guestUid, erased.entryId)).toEqual([]);
      const { claims } = await fixture.call(getRoster);
      expect(claims.map(({ bib }) => bib)).not.toContain(erased.bib);
      await expect(
        second.events.claimBib({ eventCode: event.code, bib: 499 }),
      ).resolves.toBe(kept.entryId);
    },
  );
});

describe('sign-out', () => {
  test('never uploads kept rides to another account', async () => {
    const phone = await createAccountPhone();
    const rideId = await phone.recordRide();
    await phone.signIn('google.com');
    await phone.account.signOut({ shouldKeepRides: true });
    const otherUid = await phone.signIn('apple.com');

    expect((await searchDatabase(rideId)).join()).not.toContain(otherUid);
    expect(await phone.backup.getStatus()).toMatchObject({
      otherAccountRideCount: 1,
    });
  });

  test('removes rides and entries, and the next sign-in restores them', async () => {
    const phone = await createAccountPhone({ event });
    await phone.recordRide();
    await phone.signIn();
    await phone.account.signOut({ shouldKeepRides: false });
    await phone.account.resumeWork();
    expect(await phone.account.getStatus()).toMatchObject({
      identity: null,
      sessionEndCause: null,
    });
    expect([await phone.countRides(), await phone.listBibs()]).toEqual([0, []]);

    await phone.signIn();
    expect([await phone.countRides(), await phone.listBibs()]).toEqual([
      1,
      [phone.bib],
    ]);
  });

  test('completes after a kill, without a warning', async () => {
    const phone = await createAccountPhone();
    await phone.signIn();
    phone.onStatement = () => !phone.getUser() && phone.killApp();
    await expect(
      phone.account.signOut({ shouldKeepRides: true }),
    ).rejects.toThrow('killed');

    phone.failStatements(null);
    await phone.restartApp();
    expect(await phone.account.getStatus()).toMatchObject({
      identity: null,
      sessionEndCause: null,
    });
  });

  test('waits for a queued revoke', async () => {
    const phone = await createAccountPhone({ event });
    await phone.signIn();
    network.failRequests(/./);
    await phone.events.revokeShareKey(phone.entryId);
    await expectRefusal(
      phone.account.signOut({ shouldKeepRides: true }),
      'eventChangesUnsent',
    );

    network.restoreRequests();
    await phone.account.signOut({ shouldKeepRides: true });
    await expectRefusal(phone.openSharedLink(), 'link_invalid');
  });
});
