export type SensorKind = 'heartRate' | 'cadence';

export type BluetoothState =
  'ready' | 'poweredOff' | 'unauthorized' | 'unsupported';

export interface BluetoothDevice {
  id: string;
  name: string | null;
}

export interface PacketSource {
  deviceId: string;
  serviceUuid: string;
  characteristicUuid: string;
}

/** The first call of any method can show the system's permission prompt. */
export interface BluetoothService {
  requestPermission(): Promise<void>;
  getState(): Promise<BluetoothState>;
  openSettings(): Promise<void>;
  /** Reports devices that advertise the service, perhaps repeatedly, until `signal` aborts. Rejects if the scan fails. */
  scanDevices(
    serviceUuid: string,
    onDevice: (device: BluetoothDevice) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** Waits for the device to be in range, and reports its packets. Settles when the link drops, the attempt must be repeated or `signal` aborts. */
  streamPackets(
    source: PacketSource,
    onPacket: (packet: Uint8Array) => void,
    signal: AbortSignal,
  ): Promise<void>;
}

export interface SensorStatus {
  device: BluetoothDevice;
  /** Packets are arriving. */
  isConnected: boolean;
  /** Beats or revolutions a minute. Null unless it is current. */
  value: number | null;
}

/** A kind with no paired device has no entry. */
export type SensorStatuses = Partial<Record<SensorKind, SensorStatus>>;
