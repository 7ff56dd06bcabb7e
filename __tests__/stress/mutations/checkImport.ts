import assert from 'node:assert/strict';

import {
  createFile,
  createTransferPhone,
} from '@/__tests__/helpers/testTransfer';
import {
  assertFiniteNumbers,
  assertMessageLength,
} from '@/__tests__/stress/mutations/files';
import { computeRideReport } from '@/lib/analysis/rideReport';
import { rideDocumentSchema } from '@/lib/contracts/backup';
import { createRideParser } from '@/lib/formats/readRideFile';
import { writeGpx } from '@/lib/formats/writeGpx';

/** An accepted ride must also be fit for a report, a backup and an export. */
function assertUsableRide(ride, fixes) {
  assertFiniteNumbers(computeRideReport(fixes, ride));
  rideDocumentSchema.parse(ride);
  const parser = createRideParser();
  for (const chunk of writeGpx({ ...ride, fixes })) parser.writeChunk(chunk);
  assert.deepEqual(parser.endInput().fixes, fixes);
}

/** Imports a file on a new phone, and resolves with the label of the outcome. */
export async function checkImport(
  fileName,
  bytes,
  verifyFixes = (_fixes) => {},
) {
  const phone = await createTransferPhone();
  await phone.profile.updateProfile({ riderWeightKg: 70 });
  const result = await phone.importFiles(createFile(fileName, bytes));
  assert.equal(result.status, 'completed');
  for (const { reason, files } of result.skippedGroups) {
    // The import reports any unexpected exception as 'unreadable'.
    assert.notEqual(
      reason,
      'unreadable',
      `${files[0].name} has no clear error`,
    );
    for (const { message } of files) assertMessageLength(message);
  }

  const rides = await phone.listRides();
  assert.equal(rides.length, result.importedCount);
  for (const ride of rides) {
    const fixes = await phone.rides.loadFixes(ride.id);
    assertUsableRide(ride, fixes);
    verifyFixes(fixes);
  }
  await phone.log.updateLog();
  assert.equal(await phone.queryValue('SELECT count(*) FROM logTasks'), 0);
  phone.connection.close();

  if (rides.length === 0) return `refused: ${result.skippedGroups[0].reason}`;
  return result.skippedCount > 0 ? 'imported in part' : 'imported';
}
