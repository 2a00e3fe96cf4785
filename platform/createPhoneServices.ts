import type {CameraAddress} from '../camera/osmo/datalink/network';
import {createOsmoServices} from '../services/createCameraServices';
import type {Services} from '../services/Services';
import {BluetoothRadio} from './ble/BluetoothRadio';
import {PlxBleTransport} from './ble/PlxBleTransport';
import {createDeviceServices} from './createDeviceServices';
import {openTcpSocket} from './network/openTcpSocket';
import {openUdpSocket} from './network/openUdpSocket';
import {SystemWifiClient} from './network/SystemWifiClient';
import {SystemPermissions} from './SystemPermissions';
import {HardwareVideoDecoder} from './video/HardwareVideoDecoder';

/** The camera's address on its own access point. */
const CAMERA_ADDRESS: CameraAddress = {
  host: '192.168.2.1',
  tcpPort: 7001,
  udpPort: 9004,
};

export function createPhoneServices(): Omit<Services, 'navigator'> {
  const radio = new BluetoothRadio();
  const transports = {
    ble: new PlxBleTransport(radio),
    wifi: new SystemWifiClient(),
    sockets: {openTcpSocket, openUdpSocket},
    address: CAMERA_ADDRESS,
  };
  return {
    ...createOsmoServices(transports, new HardwareVideoDecoder()),
    ...createDeviceServices(),
    permissions: new SystemPermissions(radio),
  };
}
