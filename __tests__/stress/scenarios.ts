// Unlike the timeout, the limit on CPU time holds on a busy machine too.
const KILL_LIMITS = { timeoutS: 300, maxCpuS: 60, maxMemoryMb: 1000 };
const MUTATION_LIMITS = { timeoutS: 60, maxCpuS: 5, maxMemoryMb: 600 };

/**
 * The module at `path` exports `runCase(random, scale)`, which resolves with the labels to count.
 * A case of a kill scenario has 10 kills, and one of a mutation scenario has one input.
 */
export const SCENARIOS = [
  { path: 'kills/recording', caseCount: 20, ...KILL_LIMITS },
  { path: 'kills/import', caseCount: 15, ...KILL_LIMITS },
  { path: 'kills/migration', caseCount: 10, ...KILL_LIMITS },
  { path: 'kills/sigkill', caseCount: 10, ...KILL_LIMITS },
  { path: 'kills/upload', caseCount: 15, hasServer: true, ...KILL_LIMITS },
  { path: 'kills/backup', caseCount: 15, hasServer: true, ...KILL_LIMITS },
  { path: 'kills/deletion', caseCount: 15, hasServer: true, ...KILL_LIMITS },
  { path: 'mutations/rides', caseCount: 2980, ...MUTATION_LIMITS },
  {
    path: 'mutations/gzipBombs',
    caseCount: 20,
    timeoutS: 300,
    maxCpuS: 60,
    maxMemoryMb: 2000,
  },
  { path: 'mutations/courses', caseCount: 2000, ...MUTATION_LIMITS },
  { path: 'mutations/archives', caseCount: 2000, ...MUTATION_LIMITS },
  { path: 'mutations/packets', caseCount: 1000, ...MUTATION_LIMITS },
  {
    path: 'mutations/requests',
    caseCount: 2000,
    hasServer: true,
    ...MUTATION_LIMITS,
  },
  {
    path: 'event/load',
    caseCount: 1,
    hasServer: true,
    timeoutS: 1200,
    maxCpuS: 600,
    maxMemoryMb: 4000,
  },
];
