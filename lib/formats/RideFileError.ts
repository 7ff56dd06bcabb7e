import { ExplainedError } from '@/lib/text/failures';

export type RideFileErrorCode =
  | 'unsupportedFormat'
  | 'corruptGzip'
  | 'corruptArchive'
  | 'unsupportedArchive'
  | 'notActivity'
  | 'partialOverlap'
  | 'malformedXml'
  | 'malformedGeoJson'
  | 'severalCourses'
  | 'tooLarge'
  | 'tooLong'
  | 'otherSport'
  | 'plannedRoute'
  | 'noPositions'
  | 'noTimestamps';

/** A file that cannot be read as a ride or a course. `message` names the cause in words fit for the user. */
export class RideFileError extends ExplainedError {
  override readonly name = 'RideFileError';

  constructor(
    readonly code: RideFileErrorCode,
    message: string,
  ) {
    super(message, message);
  }
}
