/** The messages and fields of the FIT profile that are read, by their numbers. */
export const FIT_PROFILE = {
  0: { name: 'fileId', fields: { 0: 'type' } },
  12: { name: 'sport', fields: { 0: 'sport' } },
  18: { name: 'session', fields: { 2: 'startTime', 5: 'sport' } },
  20: {
    name: 'record',
    fields: {
      0: 'positionLat',
      1: 'positionLong',
      2: 'altitude',
      3: 'heartRate',
      4: 'cadence',
      6: 'speed',
      7: 'power',
      73: 'enhancedSpeed',
      78: 'enhancedAltitude',
    },
  },
  21: { name: 'event', fields: { 0: 'event', 1: 'eventType', 3: 'data' } },
  34: { name: 'activity', fields: { 5: 'localTimestamp' } },
} as const;

type ValueOf<T> = T[keyof T];
type MessageOf<Entry> = Entry extends { name: infer Name; fields: infer Fields }
  ? { name: Name } & Partial<
      Record<(ValueOf<Fields> & string) | 'timestamp', number>
    >
  : never;

/** A message with unscaled values. A field that is absent or has FIT's invalid value is undefined. */
export type FitMessage = MessageOf<ValueOf<typeof FIT_PROFILE>>;
