import { parseArgs } from 'node:util';
import { z } from 'zod';

import { loadFixes } from '@/dev/cli/loadFixes';
import { printError, printResult } from '@/dev/cli/output';
import { computeRideReport } from '@/lib/analysis/rideReport';
import {
  bikeWeightKgSchema,
  riderWeightKgSchema,
} from '@/lib/contracts/inputs';
import { DEFAULT_SETUP } from '@/lib/database/profileRepository';
import { createWeightInputSchema } from '@/lib/text/weightInput';

const optionsSchema = z.object({
  'rider-kg': createWeightInputSchema(riderWeightKgSchema, 'metric').optional(),
  'bike-kg': createWeightInputSchema(bikeWeightKgSchema, 'metric').optional(),
  units: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['metric', 'imperial']))
    .default('metric'),
  'ignore-measured-power': z.boolean().default(false),
});

function parseReportArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'rider-kg': { type: 'string' },
      'bike-kg': { type: 'string' },
      units: { type: 'string' },
      'ignore-measured-power': { type: 'boolean' },
    },
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error(`--${path.join()}: ${message}`);
  }
  if (positionals.length === 0) throw new Error('expected at least one FILE');
  return { filePaths: positionals, options: data };
}

async function computeFileReport(
  filePath: string,
  options: z.output<typeof optionsSchema>,
) {
  const fixes = await loadFixes(filePath);
  if (options['ignore-measured-power']) {
    for (const fix of fixes) fix.powerW = null;
  }
  const { summary, splits, climbs, bestEfforts } = computeRideReport(fixes, {
    ...DEFAULT_SETUP,
    riderWeightKg: options['rider-kg'] ?? null,
    bikeWeightKg: options['bike-kg'] ?? DEFAULT_SETUP.bikeWeightKg,
  });
  return {
    filePath,
    fixCount: fixes.length,
    ...summary,
    splits: splits[options.units],
    climbs,
    bestEfforts,
  };
}

export async function runReport(args: string[]): Promise<void> {
  const { filePaths, options } = parseReportArguments(args);
  for (const filePath of filePaths) {
    try {
      printResult(await computeFileReport(filePath, options));
    } catch (error) {
      printError(filePath, error);
    }
  }
}
