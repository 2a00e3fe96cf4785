import type {BleTransport} from './ble/BleTransport';
import type {
  CameraAddress,
  SocketFactory,
  WifiClient,
} from './datalink/network';

/** Everything under OsmoCameraLink that touches a radio or a socket. */
export interface OsmoTransports {
  ble: BleTransport;
  wifi: WifiClient;
  sockets: SocketFactory;
  address: CameraAddress;
}
