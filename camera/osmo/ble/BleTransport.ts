import type {Unsubscribe} from '../../../helpers/events';
import type {LinkError} from '../../LinkError';

/** One advertisement report. Name and manufacturer data can arrive in separate reports. */
export interface BleAdvertisement {
  deviceId: string;
  name: string | null;
  /** Starts with the 2-byte little-endian company id. */
  manufacturerData: Uint8Array | null;
  rssiDbm: number | null;
}

/** Full 128-bit UUIDs in lower case. */
export interface BleCharacteristic {
  serviceUuid: string;
  uuid: string;
}

export interface BleConnection {
  /** The longest value that one write carries: MTU - 3. */
  readonly maximumWriteLength: number;
  /** Enables notifications until the connection closes. A failure to enable is not reported. */
  subscribeToNotifications(
    characteristic: BleCharacteristic,
    onValue: (value: Uint8Array) => void,
  ): void;
  writeWithResponse(
    characteristic: BleCharacteristic,
    value: Uint8Array,
  ): Promise<void>;
  writeWithoutResponse(
    characteristic: BleCharacteristic,
    value: Uint8Array,
  ): Promise<void>;
  close(): void;
}

export interface BleConnectOptions {
  /** Cancels a pending connection; it has no effect once `connect` has resolved. */
  signal: AbortSignal;
  /** Not called after `close`. */
  onDisconnect: () => void;
}

/** Every promise rejects with LinkError or AbortError. */
export interface BleTransport {
  startScan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: LinkError) => void,
  ): Unsubscribe;
  /** Connects within 10 s, negotiates the MTU and discovers the services. */
  connect(deviceId: string, options: BleConnectOptions): Promise<BleConnection>;
}
