import { gzipSync } from 'node:zlib';

import { createDayFixes, RIDE_ENCODERS } from '@/__tests__/helpers/rideFiles';
import { checkImport } from '@/__tests__/stress/mutations/checkImport';

const MAX_EXPANDED_SIZE_MB = 300;
const FIT_CRC_SIZE = 2;
const FIXES = createDayFixes(0, 30);

/** Each returns a file, an offset in it, and the unit to repeat at that offset. */
const TEMPLATE_FACTORIES = [
  () => {
    const bytes = Buffer.from(RIDE_ENCODERS.fit(FIXES));
    const recordSize = bytes.length - RIDE_ENCODERS.fit(FIXES.slice(1)).length;
    const offset = bytes.length - FIT_CRC_SIZE;
    // The header's data size.
    bytes.writeUInt32LE(2 ** 31, 4);
    return { bytes, offset, unit: bytes.subarray(offset - recordSize, offset) };
  },
  ...[
    ['<trk>', '<trk>'],
    ['</trkseg>', '<trkpt/>'],
    ['</trkseg>', '<trkpt lat="45" lon="6" time="2026-06-14T09:00:00"/>'],
    ['</trkseg>', '\n'],
    ['</trkpt>', '<a/>'],
    ['</trkpt>', '<a>'],
    ['</ele>', '&amp;'],
  ].map(([nextTag, unit]) => () => {
    const bytes = Buffer.from(RIDE_ENCODERS.gpx(FIXES));
    return { bytes, offset: bytes.indexOf(nextTag), unit };
  }),
];

/** A small gzip file in which one record or tag repeats up to and past the size limit. */
export async function runCase(random) {
  const { bytes, offset, unit } = random.pickItem(TEMPLATE_FACTORIES)();
  const megabyte = gzipSync(Buffer.alloc(1e6 - (1e6 % unit.length), unit));
  const members = [
    gzipSync(bytes.subarray(0, offset)),
    ...Array(random.pickInteger(1, MAX_EXPANDED_SIZE_MB)).fill(megabyte),
    gzipSync(bytes.subarray(offset)),
  ];
  return [await checkImport('ride.gz', Buffer.concat(members))];
}
