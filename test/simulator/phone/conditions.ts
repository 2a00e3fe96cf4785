import type {LinkErrorCode} from '../../../camera/LinkError';

/** The phone's and the radio path's side of a fault. Every field can be assigned at any time. */
export interface PhoneConditions {
  /** Fails scans and BLE connections. */
  bluetoothError: LinkErrorCode | null;
  bleConnectMs: number;
  /** Read when BLE connects. The default is small enough to split frames across notifications. */
  bleMtu: number;
  /** Fails each join. With `wifiUnconfirmed`, the phone joins nevertheless. */
  wifiError: LinkErrorCode | null;
  wifiJoinMs: number;
  /** Blocks TCP and UDP, and the probe reports it. */
  isLocalNetworkDenied: boolean;
  /** A VPN: TCP connects and no datagram passes. */
  isUdpBlocked: boolean;
  /** No Wi-Fi traffic passes. The phone stays joined and BLE is unaffected. */
  isOutage: boolean;
  /** One way. With 0, a datagram arrives within the call that sends it. */
  latencyMs: number;
  /** The probability of losing a datagram other than video, in either direction. */
  lossRate: number;
  videoLossRate: number;
  /** The probability that a datagram arrives after the one that follows it. */
  reorderRate: number;
  duplicateRate: number;
}

export function createDefaultConditions(): PhoneConditions {
  return {
    bluetoothError: null,
    bleConnectMs: 10,
    bleMtu: 185,
    wifiError: null,
    wifiJoinMs: 10,
    isLocalNetworkDenied: false,
    isUdpBlocked: false,
    isOutage: false,
    latencyMs: 0,
    lossRate: 0,
    videoLossRate: 0,
    reorderRate: 0,
    duplicateRate: 0,
  };
}
