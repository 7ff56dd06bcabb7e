import { createHillLegs, createLogPhone } from '@/__tests__/helpers/testLog';
import { buildTrack, createLeg } from '@/__tests__/helpers/trackBuilder';
import * as powerLimit from '@/lib/analysis/powerLimit';

it('replaces an impossible personal best of analysis version 1, and keeps a climb’s name', async () => {
  const phone = await createLogPhone();
  const getRecordPowerW = async () =>
    (await phone.log.getPersonalBests())?.[1].records[0].avgPowerW;

  // Version 1 limited only descents.
  const limitSpy = jest
    .spyOn(powerLimit, 'limitEstimatedWorkJ')
    .mockImplementation((_, workJ) => workJ);
  const rideId = await phone.addRide(
    buildTrack([...createHillLegs(), createLeg(300, 16)]),
  );
  const [climb] = await phone.listUpdatedSegments('climb');
  await phone.log.renameClimb(climb.id, 'Quarry Road');
  expect(await getRecordPowerW()).toBeGreaterThan(800);
  limitSpy.mockRestore();
  await phone.connection.executeScript(`
    UPDATE rides SET analysisVersion = 1;
    UPDATE logState SET analysisVersion = 1;
    DELETE FROM logTasks;`);

  phone.launchApp();
  expect(await getRecordPowerW()).toBeUndefined();
  expect(await phone.listUpdatedSegments('climb')).toMatchObject([
    { id: climb.id, name: 'Quarry Road', attempts: [{ rideId }] },
  ]);
  const { report } = await phone.rides.getRideWithReport(rideId);
  expect(report.bestEfforts[1].avgPowerW).toBeLessThan(260);
  expect(await getRecordPowerW()).toBe(report.bestEfforts[1].avgPowerW);
});
