import { readRideFile } from '@/lib/formats/readRideFile';
import { RideFileError } from '@/lib/formats/RideFileError';

export const readFixes = (bytes) => readRideFile(bytes).fixes;

export function expectRejection(bytes, code) {
  expect(() => readFixes(bytes)).toThrow(expect.objectContaining({ code }));
}

export function readFixesOrNone(bytes) {
  try {
    return readFixes(bytes);
  } catch (error) {
    if (error instanceof RideFileError) return [];
    throw error;
  }
}
