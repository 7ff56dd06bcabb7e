import { isFit } from '@/lib/formats/decodeFit';
import { decompressGzip, isGzip } from '@/lib/formats/gzip';
import { assertFileSize } from '@/lib/formats/limits';
import { readFit } from '@/lib/formats/readFit';
import { readGpx } from '@/lib/formats/readGpx';
import { readTcx } from '@/lib/formats/readTcx';
import { RideFileError } from '@/lib/formats/RideFileError';
import type { TrackFile } from '@/lib/formats/trackFile';
import { findRootName } from '@/lib/formats/xml';

/** The content decides the format, since downloads are often renamed ("ride.gpx.xml"). */
export function readTrackFile(fileName: string, bytes: Uint8Array): TrackFile {
  assertFileSize(bytes.length);
  const content = isGzip(bytes) ? decompressGzip(bytes) : bytes;
  if (isFit(content)) return readFit(content);

  const xml = new TextDecoder().decode(content);
  switch (findRootName(xml)) {
    case 'gpx':
      return readGpx(xml);
    case 'TrainingCenterDatabase':
      return readTcx(xml);
    default:
      throw new RideFileError(
        'unsupportedFormat',
        content.length === 0
          ? 'The file is empty.'
          : `"${fileName}" is not a ride file: expected FIT, or GPX or TCX in UTF-8.`,
      );
  }
}
