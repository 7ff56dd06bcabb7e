import { concatBytes } from '@/lib/formats/bytes';
import { assertFileSize } from '@/lib/formats/limits';
import { RideFileError } from '@/lib/formats/RideFileError';
import type { ByteSource } from '@/types/files';

/** Takes its input in chunks of any size, so that a file is never in memory whole. Either method may throw. */
export interface StreamParser<Result, Chunk = Uint8Array> {
  writeChunk(chunk: Chunk): void;
  endInput(): Result;
}

const READ_BYTES = 262_144;
/** Bounds the work of one write. DEFLATE expands a ride about 15 times, and anything at most 1,032 times. */
const WRITE_BYTES = 4096;

function* splitBytes(bytes: Uint8Array) {
  for (let offset = 0; offset < bytes.length; offset += WRITE_BYTES)
    yield bytes.subarray(offset, offset + WRITE_BYTES);
}

export function parseBytes<Result>(
  bytes: Uint8Array,
  parser: StreamParser<Result>,
): Result {
  assertFileSize(bytes.length);
  for (const chunk of splitBytes(bytes)) parser.writeChunk(chunk);
  return parser.endInput();
}

export async function parseSource<Result>(
  source: ByteSource,
  parser: StreamParser<Result>,
  afterWrite?: () => Promise<void>,
): Promise<Result> {
  assertFileSize(source.byteCount);
  for (let offset = 0; offset < source.byteCount; offset += READ_BYTES) {
    const length = Math.min(READ_BYTES, source.byteCount - offset);
    for (const chunk of splitBytes(await source.readRange(offset, length))) {
      parser.writeChunk(chunk);
      await afterWrite?.();
    }
  }
  return parser.endInput();
}

export const mapResult = <Input, Result, Chunk>(
  parser: StreamParser<Input, Chunk>,
  transform: (input: Input) => Result,
): StreamParser<Result, Chunk> => ({
  writeChunk: (chunk) => parser.writeChunk(chunk),
  endInput: () => transform(parser.endInput()),
});

/** For a format that cannot be streamed. */
export function createByteCollector(): StreamParser<Uint8Array> {
  const chunks: Uint8Array[] = [];
  return {
    writeChunk: (chunk) => chunks.push(chunk),
    endInput: () => concatBytes(chunks),
  };
}

/** `selectParser` gets at least the first `headByteCount` bytes, or all of a shorter input. */
export function createSniffingParser<Result>(
  headByteCount: number,
  selectParser: (head: Uint8Array) => StreamParser<Result>,
): StreamParser<Result> {
  const headChunks: Uint8Array[] = [];
  let byteCount = 0;
  let parser: StreamParser<Result> | undefined;

  function startParser() {
    parser = selectParser(concatBytes(headChunks));
    for (const chunk of headChunks.splice(0)) parser.writeChunk(chunk);
    return parser;
  }

  return {
    writeChunk(chunk) {
      if (parser) return parser.writeChunk(chunk);
      headChunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount >= headByteCount) startParser();
    },
    endInput: () => (parser ?? startParser()).endInput(),
  };
}

/**
 * Throws the first error of `parser` at the end of the input, so that a wrong checksum can be
 * reported instead. An exceeded limit is thrown at once.
 */
export function deferErrors<Result>(
  parser: StreamParser<Result>,
): StreamParser<Result> {
  let firstError: unknown;
  return {
    writeChunk(chunk) {
      try {
        if (!firstError) parser.writeChunk(chunk);
      } catch (error) {
        if (error instanceof RideFileError && error.code === 'tooLarge')
          throw error;
        firstError = error;
      }
    },
    endInput() {
      if (firstError) throw firstError;
      return parser.endInput();
    },
  };
}
