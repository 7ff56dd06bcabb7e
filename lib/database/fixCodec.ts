import { deflateSync, inflateSync } from 'fflate';

import type { Fix } from '@/types/track';

const FORMAT_VERSION = 1;

/** Column order and integer units per value. Changing either needs a new FORMAT_VERSION. */
const COLUMNS = [
  ['t', 1],
  ['lat', 1e7],
  ['lon', 1e7],
  ['altM', 10],
  ['speedMps', 100],
  ['accuracyM', 10],
  ['hr', 1],
  ['cadence', 1],
  ['powerW', 1],
] as const;

const NULL_CODE = 0;
/** Keeps the code of any delta a safe integer. */
const MAX_UNITS = 2 ** 50;
const MAX_VARINT_BYTES = 8;

/** Encodes fixes as deflated columns of deltas. Lossless for the output of `roundFix`. */
export function encodeFixBatch(fixes: Fix[]): Uint8Array {
  const maxVarintCount = 1 + fixes.length * (COLUMNS.length + 1);
  const payload = new Uint8Array(maxVarintCount * MAX_VARINT_BYTES);
  let offset = 0;

  // Arithmetic instead of bit operations, because timestamps exceed 32 bits.
  function writeVarint(value: number) {
    for (; value >= 128; value = Math.floor(value / 128)) {
      payload[offset++] = 128 + (value % 128);
    }
    payload[offset++] = value;
  }

  writeVarint(fixes.length);
  for (const [key, scale] of COLUMNS) {
    let previousUnits = 0;
    for (const fix of fixes) {
      const value = fix[key];
      if (value === null) {
        writeVarint(NULL_CODE);
        continue;
      }
      const units = Math.round(value * scale);
      if (!(Math.abs(units) <= MAX_UNITS)) {
        throw new RangeError(
          `${key} (${value}) must be within ±${MAX_UNITS / scale}`,
        );
      }
      const delta = units - previousUnits;
      writeVarint(delta < 0 ? -2 * delta : 2 * delta + 1);
      previousUnits = units;
    }
  }
  for (const fix of fixes) writeVarint(Number(fix.isAfterPause));

  const deflated = deflateSync(payload.subarray(0, offset));
  const batch = new Uint8Array(1 + deflated.length);
  batch[0] = FORMAT_VERSION;
  batch.set(deflated, 1);
  return batch;
}

export function decodeFixBatch(batch: Uint8Array): Fix[] {
  if (batch[0] !== FORMAT_VERSION) {
    throw new Error(
      `Fix batch format version (${batch[0]}) must be ${FORMAT_VERSION}`,
    );
  }
  const payload = inflateSync(batch.subarray(1));
  let offset = 0;

  function readVarint(): number {
    let value = 0;
    for (let factor = 1; offset < payload.length; factor *= 128) {
      const byte = payload[offset++];
      if (byte < 128) return value + byte * factor;
      value += (byte - 128) * factor;
    }
    throw new Error(`Fix batch payload is truncated at byte ${offset}`);
  }

  const fixCount = readVarint();
  const [t, lat, lon, altM, speedMps, accuracyM, hr, cadence, powerW] =
    COLUMNS.map(([, scale]) => {
      const values: (number | null)[] = [];
      let units = 0;
      while (values.length < fixCount) {
        const code = readVarint();
        units += code % 2 === 0 ? -code / 2 : (code - 1) / 2;
        values.push(code === NULL_CODE ? null : units / scale);
      }
      return values;
    });

  return t.map((timestamp, index) => ({
    t: timestamp!,
    lat: lat[index]!,
    lon: lon[index]!,
    altM: altM[index],
    speedMps: speedMps[index],
    accuracyM: accuracyM[index],
    hr: hr[index],
    cadence: cadence[index],
    powerW: powerW[index],
    isAfterPause: readVarint() === 1,
  }));
}
