import { z } from 'zod';

import { RideFileError } from '@/lib/formats/RideFileError';

const activitySchema = z.object({
  name: z.string(),
  /** Epoch milliseconds. */
  beginTimestamp: z.number(),
});
const documentSchema = z.array(
  z.object({ summarizedActivitiesExport: z.array(z.unknown()) }),
);

export type GarminActivity = z.output<typeof activitySchema>;

/** Reads the named activities of a summarizedActivities.json in a Garmin archive. */
export function readGarminActivities(text: string): GarminActivity[] {
  try {
    return documentSchema
      .parse(JSON.parse(text))
      .flatMap((page) => page.summarizedActivitiesExport)
      .flatMap((activity) => activitySchema.safeParse(activity).data ?? []);
  } catch {
    throw new RideFileError(
      'corruptArchive',
      'The list of activity names is damaged, so its rides have default names.',
    );
  }
}
