const HEART_RATE_IS_16_BIT = 0b001;
const CONTACT_DETECTED = 0b010;
const CONTACT_SUPPORTED = 0b100;
const MIN_HEART_RATE_BPM = 20;
const MAX_HEART_RATE_BPM = 250;

const HAS_WHEEL_DATA = 0b01;
const HAS_CRANK_DATA = 0b10;
const WHEEL_DATA_BYTE_COUNT = 6;

/** Both counters are 16-bit and wrap. */
export interface CrankEvent {
  revolutionCount: number;
  /** In 1/1024 s. */
  eventTicks: number;
}

const readUint16 = (packet: Uint8Array, offset: number) =>
  packet[offset] | (packet[offset + 1] << 8);

/** Heart Rate Measurement (0x2A37). Null for a short packet, lost skin contact or an impossible rate. */
export function parseHeartRate(packet: Uint8Array): number | null {
  const flags = packet[0];
  const is16Bit = (flags & HEART_RATE_IS_16_BIT) !== 0;
  if (packet.length < (is16Bit ? 3 : 2)) return null;
  if (flags & CONTACT_SUPPORTED && !(flags & CONTACT_DETECTED)) return null;
  const rateBpm = is16Bit ? readUint16(packet, 1) : packet[1];
  return rateBpm >= MIN_HEART_RATE_BPM && rateBpm <= MAX_HEART_RATE_BPM
    ? rateBpm
    : null;
}

/** CSC Measurement (0x2A5B). Null for a short packet, or one without crank data. */
export function parseCrankEvent(packet: Uint8Array): CrankEvent | null {
  const flags = packet[0];
  const offset = 1 + (flags & HAS_WHEEL_DATA ? WHEEL_DATA_BYTE_COUNT : 0);
  if (!(flags & HAS_CRANK_DATA) || packet.length < offset + 4) return null;
  return {
    revolutionCount: readUint16(packet, offset),
    eventTicks: readUint16(packet, offset + 2),
  };
}
