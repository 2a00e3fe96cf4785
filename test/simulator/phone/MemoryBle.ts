import {LinkError} from '../../../camera/LinkError';
import type {
  BleAdvertisement,
  BleCharacteristic,
  BleConnection,
  BleConnectOptions,
  BleTransport,
} from '../../../camera/osmo/ble/BleTransport';
import {waitForDelay} from '../../../helpers/async';
import type {Unsubscribe} from '../../../helpers/events';
import type {CameraSimulator} from '../CameraSimulator';
import {splitBytes} from '../codecs/bytes';
import {type BleSession, NOTIFY_UUID, SERVICE_UUID} from '../link/BleSession';
import {TimerGroup} from '../TimerGroup';
import type {PhoneConditions} from './conditions';

const ADVERTISING_PERIOD_MS = 200;
const CONNECT_TIMEOUT_MS = 10000;
const ATT_HEADER_LENGTH = 3;

export class MemoryBle implements BleTransport {
  private readonly scans = new Set<TimerGroup>();
  private sessions: BleSession[] = [];

  constructor(
    private readonly cameras: readonly CameraSimulator[],
    private readonly conditions: PhoneConditions,
  ) {}

  get scanCount(): number {
    return this.scans.size;
  }

  get connectionCount(): number {
    return this.getOpenSessions().length;
  }

  startScan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: LinkError) => void,
  ): Unsubscribe {
    const scan = new TimerGroup();
    const stopScan = (): void => {
      scan.cancelAll();
      this.scans.delete(scan);
    };
    this.scans.add(scan);
    scan.scheduleRepeating(ADVERTISING_PERIOD_MS, () => {
      if (this.conditions.bluetoothError) {
        stopScan();
        onError(
          new LinkError(this.conditions.bluetoothError, 'The BLE scan failed'),
        );
      }
      for (const advertisement of this.cameras.flatMap(camera =>
        camera.getAdvertisements(),
      )) {
        if (this.scans.has(scan)) {
          onAdvertisement(advertisement);
        }
      }
    });
    return stopScan;
  }

  async connect(
    deviceId: string,
    {signal, onDisconnect}: BleConnectOptions,
  ): Promise<BleConnection> {
    const deadlineMs = performance.now() + CONNECT_TIMEOUT_MS;
    const camera = this.cameras.find(({identity}) => identity.id === deviceId);
    await waitForDelay(this.conditions.bleConnectMs, signal);
    while (!this.conditions.bluetoothError && performance.now() < deadlineMs) {
      const connection =
        camera && !signal.aborted && this.openConnection(camera, onDisconnect);
      if (connection) {
        return connection;
      }
      await waitForDelay(ADVERTISING_PERIOD_MS, signal);
    }
    throw new LinkError(
      this.conditions.bluetoothError ?? 'bluetoothFailed',
      `The BLE connection to ${deviceId} failed`,
    );
  }

  private getOpenSessions(): BleSession[] {
    return this.sessions.filter(session => session.isOpen);
  }

  private openConnection(
    camera: CameraSimulator,
    onDisconnect: () => void,
  ): BleConnection | null {
    const maximumValueLength = this.conditions.bleMtu - ATT_HEADER_LENGTH;
    let onNotification: ((value: Uint8Array) => void) | null = null;
    const session = camera.acceptBleConnection({
      sendNotification: value =>
        splitBytes(value, maximumValueLength).forEach(part =>
          onNotification?.(part),
        ),
      onDisconnect,
    });
    if (!session) {
      return null;
    }
    this.sessions = [...this.getOpenSessions(), session];

    const writeValue = async (
      {serviceUuid, uuid}: BleCharacteristic,
      value: Uint8Array,
      hasResponse: boolean,
    ): Promise<void> => {
      if (
        !session.isOpen ||
        serviceUuid !== SERVICE_UUID ||
        value.length > maximumValueLength
      ) {
        throw new LinkError(
          'bluetoothFailed',
          `The write of ${value.length} bytes to ${uuid} failed`,
        );
      }
      session.receiveWrite(uuid, value, hasResponse);
    };
    return {
      maximumWriteLength: maximumValueLength,
      subscribeToNotifications: ({uuid}, onValue) => {
        if (uuid === NOTIFY_UUID) {
          onNotification = onValue;
        }
      },
      writeWithResponse: (characteristic, value) =>
        writeValue(characteristic, value, true),
      writeWithoutResponse: (characteristic, value) =>
        writeValue(characteristic, value, false),
      close: () => {
        onNotification = null;
        session.close();
      },
    };
  }
}
