import type {OsmoTransports} from '../../camera/osmo/OsmoTransports';
import type {CameraSimulator} from './CameraSimulator';
import {
  createDefaultConditions,
  type PhoneConditions,
} from './phone/conditions';
import {MemoryBle} from './phone/MemoryBle';
import {MEMORY_ADDRESS, MemorySockets} from './phone/MemorySockets';
import {MemoryWifi} from './phone/MemoryWifi';
import {type DatagramSelector, RadioPath} from './phone/RadioPath';
import {createRandomSource} from './random';

interface OpenResources {
  bleScans: number;
  bleConnections: number;
  tcpSockets: number;
  udpSockets: number;
}

export interface MemoryTransports extends OsmoTransports {
  wifi: MemoryWifi;
  sockets: MemorySockets;
  conditions: PhoneConditions;
  /** Every host that a socket was opened to. */
  contactedHosts: ReadonlySet<string>;
  countOpenResources(): OpenResources;
  getJoinedSsid(): string | null;
  /** Loses the next matching datagram, in either direction. Each call loses one. */
  dropNextDatagram(selector: DatagramSelector): void;
}

/** A phone's radios and sockets, in memory, within range of `cameras`. */
export function createMemoryTransports(
  cameras: readonly CameraSimulator[],
  seed: number = 1,
): MemoryTransports {
  const conditions = createDefaultConditions();
  const path = new RadioPath(conditions, createRandomSource(seed));
  const ble = new MemoryBle(cameras, conditions);
  const wifi = new MemoryWifi(cameras, conditions);
  const sockets = new MemorySockets(wifi, conditions, path);
  return {
    ble,
    wifi,
    sockets,
    address: MEMORY_ADDRESS,
    conditions,
    contactedHosts: sockets.contactedHosts,
    countOpenResources: () => ({
      bleScans: ble.scanCount,
      bleConnections: ble.connectionCount,
      tcpSockets: sockets.tcpSockets.size,
      udpSockets: sockets.udpSockets.size,
    }),
    getJoinedSsid: () => wifi.getJoinedCamera()?.accessPoint.ssid ?? null,
    dropNextDatagram: selector => path.dropNextDatagram(selector),
  };
}
