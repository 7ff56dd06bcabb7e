import { randomUUID } from 'node:crypto';

import {
  createBackupPhone,
  getProfileRef,
  interceptBackupRequests,
} from '@/__tests__/helpers/backupPhone';
import { ALL, DAY_MS } from '@/__tests__/helpers/testLog';
import { createFile } from '@/__tests__/helpers/testTransfer';
import {
  buildTrack,
  createLeg,
  START_T,
} from '@/__tests__/helpers/trackBuilder';

interceptBackupRequests();

/** The same 4 km of road, with a climb from `startM` to `endM`. Altitude noise moves a climb's ends like this. */
const buildRide = (day, [startM, endM]) =>
  buildTrack(
    [
      createLeg(startM / 5, 5),
      createLeg((endM - startM) / 5, 5, 6),
      createLeg((4000 - endM) / 5, 5),
    ],
    { startT: START_T + day * DAY_MS },
  );

async function listClimbs({ log }) {
  await log.updateLog();
  return log.listSegments({ kind: 'climb', ...ALL });
}

const listClimbNames = async (phone) =>
  (await listClimbs(phone)).map(({ name }) => name).sort();

async function createAccount(climbName, day, climbRangeM) {
  const uid = randomUUID();
  const phone = await createBackupPhone();
  const rideId = await phone.addRide(day, buildRide(day, climbRangeM));
  const [{ id: climbId }] = await listClimbs(phone);
  await phone.log.renameClimb(climbId, climbName);
  await phone.signIn(uid);
  const climbRef = getProfileRef(uid).collection('climbs').doc(climbId);
  return { uid, phone, rideId, climbRef };
}

/** The phone of the first account, on which the second has signed in. */
async function createSharedPhone(secondDay = 1, secondRangeM = [600, 2200]) {
  const first = await createAccount('Mill Hill', 0, [600, 2200]);
  const second = await createAccount('The Wall', secondDay, secondRangeM);
  await first.phone.signIn(second.uid);
  return { phone: first.phone, first, second };
}

it.each([
  ['one ride', 0, [600, 2200], 1],
  ['two rides', 1, [600, 2200], 2],
  ['two rides that put its ends 200 m apart', 1, [800, 2400], 2],
])(
  "shows the last account's name for a climb that both named from %s",
  async (_, day, rangeM, attemptCount) => {
    const { phone, first, second } = await createSharedPhone(day, rangeM);
    await phone.backup.unbindAccount({ shouldKeepRides: true });
    expect(await listClimbs(phone)).toMatchObject([
      { name: 'The Wall', attemptCount },
    ]);
    expect(await phone.log.getRideAchievements(second.rideId)).toMatchObject({
      climbAttempts: [{ climb: { name: 'The Wall' } }],
    });

    phone.condition = 'offline';
    await phone.signIn(first.uid);
    expect(await listClimbs(phone)).toMatchObject([
      { name: 'Mill Hill', attemptCount },
    ]);

    await phone.backup.unbindAccount({ shouldKeepRides: false });
    expect(await listClimbNames(phone)).toEqual(['The Wall']);
  },
);

it.each([
  ['follows', [2400, 3400]],
  ['is a part of', [1400, 2200]],
])("lists a climb that %s the other account's", async (_, rangeM) => {
  const { phone } = await createSharedPhone(1, rangeM);
  expect(await listClimbNames(phone)).toEqual(['Mill Hill', 'The Wall']);
});

it('lists the climb once for a third account', async () => {
  const { phone } = await createSharedPhone();
  await phone.signIn(randomUUID());
  expect(await listClimbs(phone)).toHaveLength(1);
  await phone.backup.unbindAccount({ shouldKeepRides: false });
  expect(await listClimbs(phone)).toHaveLength(1);
});

it('renames and exports only the climb that is shown', async () => {
  const { phone, first, second } = await createSharedPhone();
  const [{ id }] = await listClimbs(phone);
  await phone.log.renameClimb(id, 'Renamed');
  await phone.syncBackup();
  await phone.transfer.exportRides();
  await phone.signIn(first.uid);
  expect((await first.climbRef.get()).get('name')).toBe('Mill Hill');
  expect((await second.climbRef.get()).get('name')).toBe('Renamed');

  const newPhone = await createBackupPhone();
  const [archive] = phone.mediaStore.files;
  await newPhone.transfer.importFiles([createFile(...archive)]);
  expect(await listClimbNames(newPhone)).toEqual(['Renamed']);
});
