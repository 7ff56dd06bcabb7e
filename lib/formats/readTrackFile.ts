import { isFit } from '@/lib/formats/decodeFit';
import {
  createGzipParser,
  GZIP_SIGNATURE_BYTES,
  isGzip,
} from '@/lib/formats/gzip';
import { createFitParser } from '@/lib/formats/readFit';
import { createGpxParser } from '@/lib/formats/readGpx';
import { createTcxParser } from '@/lib/formats/readTcx';
import { RideFileError } from '@/lib/formats/RideFileError';
import {
  createSniffingParser,
  parseBytes,
  type StreamParser,
} from '@/lib/formats/streamParser';
import type { TrackFile } from '@/lib/formats/trackFile';
import { findRootName } from '@/lib/formats/xml';

/** Holds an XML document's prolog and the start tag of its root. */
const HEAD_BYTES = 65_536;

const XML_PARSER_FACTORIES = new Map<string | null, typeof createGpxParser>([
  ['gpx', createGpxParser],
  ['TrainingCenterDatabase', createTcxParser],
]);

/** Gets the start of a file that is not FIT, GPX or TCX. It throws to refuse the file. */
type FallbackSelector = (headText: string) => StreamParser<TrackFile>;

export const isJsonObject = (text: string) => /^\s*\{/.test(text);

function selectContentParser(
  head: Uint8Array,
  selectFallback: FallbackSelector,
): StreamParser<TrackFile> {
  if (head.length === 0)
    throw new RideFileError('unsupportedFormat', 'The file is empty.');
  if (isFit(head)) return createFitParser();

  const text = new TextDecoder().decode(head.subarray(0, HEAD_BYTES));
  // JSON may hold markup in its strings.
  const rootName = isJsonObject(text) ? null : findRootName(text);
  return XML_PARSER_FACTORIES.get(rootName)?.() ?? selectFallback(text);
}

/** The content decides the format, since downloads are often renamed ("ride.gpx.xml"). */
export function createTrackFileParser(
  selectFallback: FallbackSelector,
): StreamParser<TrackFile> {
  const contentParser = createSniffingParser(HEAD_BYTES, (head) =>
    selectContentParser(head, selectFallback),
  );
  return createSniffingParser(GZIP_SIGNATURE_BYTES, (head) =>
    isGzip(head) ? createGzipParser(contentParser) : contentParser,
  );
}

export function readTrackFile(
  bytes: Uint8Array,
  selectFallback: FallbackSelector,
): TrackFile {
  return parseBytes(bytes, createTrackFileParser(selectFallback));
}
