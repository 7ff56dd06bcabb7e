import { SENSOR_KINDS, SENSOR_PROFILES } from '@/lib/sensors/sensorProfiles';
import type {
  BluetoothDevice,
  BluetoothService,
  BluetoothState,
  PacketSource,
  SensorKind,
} from '@/types/sensors';

export const FAKE_DEVICES: Record<SensorKind, BluetoothDevice> = {
  heartRate: { id: 'C4:7A:11:02:9B:5E', name: 'HRM 5E9B' },
  cadence: { id: 'E1:30:8C:44:D2:07', name: 'CAD 07D2' },
};

export interface BluetoothEnvironment {
  bluetoothState: BluetoothState;
  isHeartRateInRange: boolean;
  isCadenceInRange: boolean;
}

const encodeUint16 = (value: number) => [value & 0xff, (value >> 8) & 0xff];

/** A radio with a heart-rate strap and a combined speed and cadence sensor nearby, which send real packet bytes. */
export class FakeBluetoothService implements BluetoothService {
  private environment: BluetoothEnvironment = {
    bluetoothState: 'ready',
    isHeartRateInRange: true,
    isCadenceInRange: true,
  };
  /** Running scans and streams. Each is called once a simulated second. */
  private readonly tasks = new Set<
    (packets: Record<SensorKind, number[]>) => void
  >();
  // The revolution counter starts just short of its wrap.
  private readonly crank = { revolutions: 65_500, timeS: 0, eventTimeS: 0 };

  constructor(private readonly onOpenSettings?: () => void) {}

  setEnvironment(changes: Partial<BluetoothEnvironment>): void {
    this.environment = { ...this.environment, ...changes };
  }

  async requestPermission(): Promise<void> {}

  async getState(): Promise<BluetoothState> {
    return this.environment.bluetoothState;
  }

  async openSettings(): Promise<void> {
    this.onOpenSettings?.();
  }

  scanDevices(
    serviceUuid: string,
    onDevice: (device: BluetoothDevice) => void,
    signal: AbortSignal,
  ): Promise<void> {
    return this.runTask(serviceUuid, signal, (kind, packet) => {
      if (packet) onDevice(FAKE_DEVICES[kind]);
    });
  }

  streamPackets(
    { serviceUuid }: PacketSource,
    onPacket: (packet: Uint8Array) => void,
    signal: AbortSignal,
  ): Promise<void> {
    let isConnected = false;
    return this.runTask(serviceUuid, signal, (kind, packet) => {
      if (packet) onPacket(packet);
      else if (isConnected)
        throw new Error(`Device ${FAKE_DEVICES[kind].id} was disconnected`);
      isConnected = packet !== null;
    });
  }

  get isInUse(): boolean {
    return this.tasks.size > 0;
  }

  /** Plays one second of riding. While `cadenceRpm` is 0 the crank sensor repeats its last event. */
  sendPackets(heartRateBpm: number, cadenceRpm: number): void {
    const { crank } = this;
    const previousCount = Math.floor(crank.revolutions);
    crank.timeS += 1;
    crank.revolutions += cadenceRpm / 60;
    const count = Math.floor(crank.revolutions);
    if (count > previousCount)
      crank.eventTimeS =
        crank.timeS - ((crank.revolutions - count) * 60) / cadenceRpm;

    const wheelData = [0, 0, 0, 0, 0, 0];
    const packets = {
      heartRate: [0b110, heartRateBpm],
      cadence: [
        0b11,
        ...wheelData,
        ...encodeUint16(count),
        ...encodeUint16(Math.round(crank.eventTimeS * 1024)),
      ],
    };
    this.tasks.forEach((task) => task(packets));
  }

  private runTask(
    serviceUuid: string,
    signal: AbortSignal,
    handleSecond: (kind: SensorKind, packet: Uint8Array | null) => void,
  ): Promise<void> {
    const kind = SENSOR_KINDS.find(
      (candidate) => SENSOR_PROFILES[candidate].serviceUuid === serviceUuid,
    )!;
    return new Promise((resolve, reject) => {
      const task = (packets: Record<SensorKind, number[]>) => {
        const { bluetoothState, isHeartRateInRange, isCadenceInRange } =
          this.environment;
        const isInRange =
          kind === 'heartRate' ? isHeartRateInRange : isCadenceInRange;
        try {
          if (bluetoothState !== 'ready')
            throw new Error(`BluetoothLE is ${bluetoothState}`);
          handleSecond(kind, isInRange ? Uint8Array.from(packets[kind]) : null);
        } catch (error) {
          this.tasks.delete(task);
          reject(error);
        }
      };
      if (signal.aborted) return resolve();
      this.tasks.add(task);
      signal.addEventListener('abort', () => {
        this.tasks.delete(task);
        resolve();
      });
    });
  }
}
