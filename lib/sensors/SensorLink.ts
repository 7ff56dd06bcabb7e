import type { SensorProfile } from '@/lib/sensors/sensorProfiles';
import type { BluetoothDevice, SensorStatus } from '@/types/sensors';
import type { Adapters } from '@/types/services';

/** Sensors send about once a second. An older reading is a gap, never a held value. */
const READING_TIMEOUT_MS = 3000;
/** Fixes can arrive in late batches, and each takes the reading of its own time. */
const MAX_READING_COUNT = 1200;
const RETRY_INTERVAL_MS = 5000;
/** A link can stay up with no packets, as after a watch has restarted its broadcast. */
const IDLE_TIMEOUT_MS = 60_000;

/** One paired device: its connection and its recent readings. */
export class SensorLink {
  private readonly readings: { receivedAt: number; value: number | null }[] =
    [];
  private connection: AbortController | null = null;
  private lastAttemptAt = -Infinity;
  private lastActivityAt = -Infinity;

  constructor(
    private readonly device: BluetoothDevice,
    private readonly profile: SensorProfile,
    private readonly adapters: Pick<Adapters, 'bluetooth' | 'clock'>,
  ) {}

  /** Call it repeatedly: there is no retry timer, because Android stops timers while the phone is locked. */
  ensureConnection(): void {
    const { bluetooth, clock } = this.adapters;
    if (this.connection) {
      if (Math.abs(clock.now() - this.lastActivityAt) > IDLE_TIMEOUT_MS)
        this.closeConnection();
      return;
    }
    if (Math.abs(clock.now() - this.lastAttemptAt) < RETRY_INTERVAL_MS) return;
    this.lastAttemptAt = this.lastActivityAt = clock.now();
    this.connection = new AbortController();

    const { createDecoder, ...uuids } = this.profile;
    const decodePacket = createDecoder();
    const addPacket = (packet: Uint8Array) => {
      const receivedAt = (this.lastActivityAt = clock.now());
      this.readings.push({
        receivedAt,
        value: decodePacket(packet, receivedAt),
      });
      if (this.readings.length > MAX_READING_COUNT) this.readings.shift();
    };
    const clearConnection = () => (this.connection = null);
    bluetooth
      .streamPackets(
        { deviceId: this.device.id, ...uuids },
        addPacket,
        this.connection.signal,
      )
      .then(clearConnection, clearConnection);
  }

  closeConnection(): void {
    this.connection?.abort();
    this.lastAttemptAt = -Infinity;
  }

  getStatusAt(epochMs: number): SensorStatus {
    const reading = this.readings.findLast(
      ({ receivedAt }) => receivedAt <= epochMs,
    );
    const isConnected =
      reading !== undefined &&
      epochMs - reading.receivedAt <= READING_TIMEOUT_MS;
    return {
      device: this.device,
      isConnected,
      value: isConnected ? reading.value : null,
    };
  }
}
