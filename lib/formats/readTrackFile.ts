import { type Coroutine, runToCompletion } from '@/lib/analysis/coroutine';
import { isFit } from '@/lib/formats/decodeFit';
import { decompressGzip, isGzip } from '@/lib/formats/gzip';
import { assertFileSize } from '@/lib/formats/limits';
import { readFit } from '@/lib/formats/readFit';
import { readGpx } from '@/lib/formats/readGpx';
import { readTcx } from '@/lib/formats/readTcx';
import { RideFileError } from '@/lib/formats/RideFileError';
import type { TrackFile } from '@/lib/formats/trackFile';
import { findRootName } from '@/lib/formats/xml';

const TEXT_CHUNK_BYTES = 65_536;

function* decodeText(bytes: Uint8Array): Coroutine<string> {
  const decoder = new TextDecoder();
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += TEXT_CHUNK_BYTES) {
    chunks.push(
      decoder.decode(bytes.subarray(offset, offset + TEXT_CHUNK_BYTES), {
        stream: true,
      }),
    );
    yield;
  }
  return chunks.join('');
}

const XML_READERS = new Map<string | null, typeof readGpx>([
  ['gpx', readGpx],
  ['TrainingCenterDatabase', readTcx],
]);

export const isJsonObject = (text: string) => /^\s*\{/.test(text);

/**
 * The content decides the format, since downloads are often renamed ("ride.gpx.xml").
 * `readOtherText` reads, or refuses, a file that is not FIT, GPX or TCX.
 */
export function* readTrackFileInSteps(
  bytes: Uint8Array,
  readOtherText: (text: string) => TrackFile,
): Coroutine<TrackFile> {
  assertFileSize(bytes.length);
  const content = isGzip(bytes) ? yield* decompressGzip(bytes) : bytes;
  if (content.length === 0)
    throw new RideFileError('unsupportedFormat', 'The file is empty.');
  if (isFit(content)) return readFit(content);

  const text = yield* decodeText(content);
  // JSON may hold markup in its strings.
  const rootName = isJsonObject(text) ? null : findRootName(text);
  const readXml = XML_READERS.get(rootName);
  if (!readXml) return readOtherText(text);
  const hasEndTag = new RegExp(`</([\\w.-]+:)?${rootName}\\s*>`).test(text);
  return { ...(yield* readXml(text)), isTruncatedXml: !hasEndTag };
}

export const readTrackFile = (
  ...args: Parameters<typeof readTrackFileInSteps>
) => runToCompletion(readTrackFileInSteps(...args));
