export type LinkErrorCode =
  | 'bluetoothDenied'
  | 'bluetoothOff'
  /** A BLE operation failed, or the camera did not accept the connection. */
  | 'bluetoothFailed'
  /** Pairing was refused, or the Wi-Fi credentials were withheld. */
  | 'cameraBusy'
  | 'locationDenied'
  | 'locationOff'
  | 'wifiOff'
  /** The user declined the system's join prompt. */
  | 'wifiDeclined'
  /** The network was not found, or the join timed out. A later attempt can succeed. */
  | 'wifiNotFound'
  /** The system reported a failure that also occurs while joined: try the camera first. */
  | 'wifiUnconfirmed'
  | 'wifiFailed'
  | 'localNetworkDenied'
  | 'socketFailed'
  /** The handshake was sent and no datagram arrived. */
  | 'noDatagrams'
  /** The camera answers but still holds an earlier connection. */
  | 'connectionHeld';

/** A failure of a connection step or of a transport under it. `message` never holds a secret. */
export class LinkError extends Error {
  constructor(readonly code: LinkErrorCode, message: string) {
    super(message);
    this.name = 'LinkError';
  }
}
