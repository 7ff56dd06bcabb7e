import * as fc from 'fast-check';

import { createCadenceDecoder } from '@/lib/sensors/cadenceDecoder';
import { parseCrankEvent, parseHeartRate } from '@/lib/sensors/packets';

const OPTIONS = { seed: 6 };
const ALL_FLAGS = Array.from({ length: 256 }, (_, flags) => flags);
const uint16 = fc.nat(0xffff);
const encodeUint16 = (value) => [value & 0xff, (value >> 8) & 0xff];
const encodeCrankPacket = (revolutionCount, eventTicks) =>
  Uint8Array.of(
    0b10,
    ...encodeUint16(revolutionCount),
    ...encodeUint16(eventTicks),
  );

test('parseHeartRate reads every flag combination, and rejects lost contact and short packets', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 20, max: 250 }),
      fc.uint8Array({ maxLength: 8 }),
      (rateBpm, trailingBytes) => {
        const packets = ALL_FLAGS.map((flags) => [
          flags,
          ...(flags & 1 ? encodeUint16(rateBpm) : [rateBpm]),
        ]);
        expect(
          packets.map((bytes) =>
            parseHeartRate(Uint8Array.of(...bytes, ...trailingBytes)),
          ),
        ).toEqual(
          ALL_FLAGS.map((flags) =>
            (flags & 0b110) === 0b100 ? null : rateBpm,
          ),
        );
        expect(
          packets.map((bytes) =>
            parseHeartRate(Uint8Array.from(bytes.slice(0, -1))),
          ),
        ).toEqual(ALL_FLAGS.map(() => null));
      },
    ),
    OPTIONS,
  );
});

test.each([[[]], [[0, 0]], [[0, 255]], [[1, 100, 1]]])(
  'parseHeartRate(%j) is null',
  (bytes) => {
    expect(parseHeartRate(Uint8Array.from(bytes))).toBeNull();
  },
);

test('parseCrankEvent skips wheel data for every flag combination, and rejects short packets', () => {
  fc.assert(
    fc.property(
      uint16,
      uint16,
      fc.uint8Array({ minLength: 6, maxLength: 6 }),
      fc.integer({ min: 1, max: 11 }),
      (revolutionCount, eventTicks, wheelData, missingByteCount) => {
        const packets = ALL_FLAGS.map((flags) =>
          Uint8Array.of(
            flags,
            ...(flags & 1 ? wheelData : []),
            ...encodeUint16(revolutionCount),
            ...encodeUint16(eventTicks),
          ),
        );
        expect(packets.map(parseCrankEvent)).toEqual(
          ALL_FLAGS.map((flags) =>
            flags & 2 ? { revolutionCount, eventTicks } : null,
          ),
        );
        expect(
          packets.map((packet) =>
            parseCrankEvent(packet.slice(0, -missingByteCount)),
          ),
        ).toEqual(ALL_FLAGS.map(() => null));
      },
    ),
    OPTIONS,
  );
});

describe('createCadenceDecoder', () => {
  test('gives a steady cadence across the wrap of both counters', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 21, max: 240 }),
        fc.integer({ min: 0xffe0, max: 0xffff }),
        uint16,
        (cadenceRpm, startCount, startTicks) => {
          const decodePacket = createCadenceDecoder();
          const values = Array.from({ length: 130 }, (_, second) => {
            const count = Math.floor((second * cadenceRpm) / 60);
            return decodePacket(
              encodeCrankPacket(
                startCount + count,
                startTicks + Math.round((count * 60 * 1024) / cadenceRpm),
              ),
              second * 1000,
            );
          });
          expect(new Set(values.slice(3))).toEqual(new Set([cadenceRpm]));
        },
      ),
      OPTIONS,
    );
  });

  test('falls to 0 on repeated events, and ignores an event time that wrapped while coasting', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 4, max: 200 }),
        uint16,
        (coastingS, resumeTicks) => {
          const decodePacket = createCadenceDecoder();
          const events = [
            [0, 0],
            [1, 1024],
            ...Array(coastingS).fill([1, 1024]),
            [2, resumeTicks],
            [3, resumeTicks + 768],
          ];
          const values = events.map(([count, ticks], second) =>
            decodePacket(encodeCrankPacket(count, ticks), second * 1000),
          );
          expect(values).toEqual([
            null,
            60,
            60,
            60,
            60,
            ...Array(coastingS - 2).fill(0),
            80,
          ]);
        },
      ),
      OPTIONS,
    );
  });

  test('gives null or a possible cadence for any bytes', () => {
    fc.assert(
      fc.property(fc.array(fc.uint8Array({ maxLength: 12 })), (packets) => {
        const decodePacket = createCadenceDecoder();
        for (const [second, packet] of packets.entries())
          expect(decodePacket(packet, second * 1000) ?? 0).toBeLessThanOrEqual(
            250,
          );
      }),
      {
        ...OPTIONS,
        examples: [[[encodeCrankPacket(1, 5), encodeCrankPacket(2, 5)]]],
      },
    );
  });
});
