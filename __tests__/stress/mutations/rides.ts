import { checkImport } from '@/__tests__/stress/mutations/checkImport';
import { createMutatedFile } from '@/__tests__/stress/mutations/files';

export const runCase = async (random) => [
  await checkImport('ride.gpx', createMutatedFile(random)),
];
