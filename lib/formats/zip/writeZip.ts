import { buf as computeCrc } from 'crc-32';
import { Deflate, strToU8, Zip, type ZipInputFile } from 'fflate';

import type { Coroutine } from '@/lib/analysis/coroutine';
import { concatBytes } from '@/lib/formats/bytes';
import { DEFLATE_METHOD } from '@/lib/formats/zip/zipEntry';

/** Local header, data descriptor, directory record and the archive's end record. */
const MAX_OVERHEAD_BYTES = 30 + 16 + 46 + 22;

/** Compressed on its own, so that its size is known before an archive is chosen for it. */
export interface DeflatedFile extends Pick<
  ZipInputFile,
  'filename' | 'size' | 'crc'
> {
  data: Uint8Array<ArrayBuffer>;
}

export function* deflateFile(
  filename: string,
  content: Iterable<Uint8Array>,
): Coroutine<DeflatedFile> {
  const chunks: Uint8Array[] = [];
  const deflater = new Deflate({ level: 3 }, (chunk) => chunks.push(chunk));
  let size = 0;
  let crc = 0;
  for (const chunk of content) {
    size += chunk.length;
    crc = computeCrc(chunk, crc);
    deflater.push(chunk);
    yield;
  }
  deflater.push(new Uint8Array(), true);
  return { filename, size, crc, data: concatBytes(chunks) };
}

/** An upper bound of the bytes that `file` adds to an archive. */
export const countArchivedBytes = (file: DeflatedFile) =>
  MAX_OVERHEAD_BYTES + 2 * strToU8(file.filename).length + file.data.length;

export function writeZip(files: DeflatedFile[]): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { data, ...header } of files) {
    const input: ZipInputFile = { ...header, compression: DEFLATE_METHOD };
    zip.add(input);
    input.ondata?.(null, data, true);
  }
  zip.end();
  return concatBytes(chunks);
}
