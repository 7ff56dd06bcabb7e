const FLUSH_BYTES = 4096;

/** Withholds the run of equal bytes at the end of a stream, in constant memory. */
export class TrailingRun {
  value = 0;
  byteCount = 0;

  /** `forwardBytes` gets the bytes before the run, in order. */
  constructor(private readonly forwardBytes: (bytes: Uint8Array) => void) {}

  writeChunk(chunk: Uint8Array): void {
    const value = chunk[chunk.length - 1] ?? this.value;
    let runOffset = chunk.length;
    while (chunk[runOffset - 1] === value) runOffset--;
    if (runOffset > 0 || value !== this.value) {
      this.flushRun();
      this.forwardBytes(chunk.subarray(0, runOffset));
    }
    this.value = value;
    this.byteCount += chunk.length - runOffset;
  }

  readBytes(maxByteCount: number): Uint8Array {
    const byteCount = Math.min(this.byteCount, maxByteCount);
    return new Uint8Array(byteCount).fill(this.value);
  }

  flushRun(): void {
    while (this.byteCount > 0) {
      const bytes = this.readBytes(FLUSH_BYTES);
      this.byteCount -= bytes.length;
      this.forwardBytes(bytes);
    }
  }
}
