import { isFit } from '@/lib/formats/decodeFit';
import { decompressGzip, isGzip } from '@/lib/formats/gzip';
import { assertFileSize } from '@/lib/formats/limits';
import { readFit } from '@/lib/formats/readFit';
import { readGpx } from '@/lib/formats/readGpx';
import { readTcx } from '@/lib/formats/readTcx';
import { RideFileError } from '@/lib/formats/RideFileError';
import type { TrackFile } from '@/lib/formats/trackFile';
import { findRootName } from '@/lib/formats/xml';

/**
 * The content decides the format, since downloads are often renamed ("ride.gpx.xml").
 * `readOtherText` reads, or refuses, a file that is not FIT, GPX or TCX.
 */
export function readTrackFile(
  bytes: Uint8Array,
  readOtherText: (text: string) => TrackFile,
): TrackFile {
  assertFileSize(bytes.length);
  const content = isGzip(bytes) ? decompressGzip(bytes) : bytes;
  if (content.length === 0)
    throw new RideFileError('unsupportedFormat', 'The file is empty.');
  if (isFit(content)) return readFit(content);

  const text = new TextDecoder().decode(content);
  switch (findRootName(text)) {
    case 'gpx':
      return readGpx(text);
    case 'TrainingCenterDatabase':
      return readTcx(text);
    default:
      return readOtherText(text);
  }
}
