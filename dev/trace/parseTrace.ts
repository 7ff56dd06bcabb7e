import { z } from 'zod';

/** 1973 in milliseconds, and the year 5138 in seconds. */
const MIN_EPOCH_MS = 1e11;

const optionalNumberSchema = z.number().nullable().default(null);

const traceEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['start', 'pause', 'resume', 'stop']),
    timestamp: z.number().min(MIN_EPOCH_MS, 'must be in epoch milliseconds'),
  }),
  z.object({
    type: z.literal('location'),
    timestamp: z.number(),
    coords: z.object({
      latitude: z.number(),
      longitude: z.number(),
      altitude: optionalNumberSchema,
      altitudeAccuracy: optionalNumberSchema,
      speed: optionalNumberSchema,
      accuracy: optionalNumberSchema,
    }),
  }),
]);

export type TraceEvent = z.infer<typeof traceEventSchema>;

function parseLine(line: string, lineNumber: number): TraceEvent {
  try {
    return traceEventSchema.parse(JSON.parse(line));
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? `${error.issues[0].path.join('.') || 'event'}: ${error.issues[0].message}`
        : 'invalid JSON';
    throw new Error(`line ${lineNumber}: ${reason}`, { cause: error });
  }
}

/** Parses a location trace: one JSON event a line, in order of delivery. */
export function parseTrace(text: string): TraceEvent[] {
  return text
    .split(/\r\n?|\n/)
    .map((line) => line.trim())
    .flatMap((line, index) => (line ? [parseLine(line, index + 1)] : []));
}
