import { z } from 'zod';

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
export const readGarminActivities = (text: string): GarminActivity[] =>
  documentSchema
    .parse(JSON.parse(text))
    .flatMap((page) => page.summarizedActivitiesExport)
    .flatMap((activity) => activitySchema.safeParse(activity).data ?? []);
