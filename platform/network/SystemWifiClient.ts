import {createLocalNetworkProbe} from 'camera-io';
import {AppState, Platform} from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import {LinkError, type LinkErrorCode} from '../../camera/LinkError';
import type {
  WifiClient,
  WifiCredentials,
} from '../../camera/osmo/datalink/network';
import type {Unsubscribe} from '../../helpers/events';

const PROBE_TIMEOUT_MS = 1500;

/**
 * About 24 days: the most that fits the library's 32-bit millisecond count. On Android its timer
 * outlives an abandoned join and then disconnects whichever network is joined, so it must not fire.
 */
const LIBRARY_TIMEOUT_SECONDS = 2147483;

const LINK_ERROR_CODES: Record<string, LinkErrorCode | undefined> = {
  // Android
  locationPermissionMissing: 'locationDenied',
  locationServicesOff: 'locationOff',
  couldNotEnableWifi: 'wifiOff',
  // The user cancelled the dialog or the association failed, so no attempt may follow by itself.
  didNotFindNetwork: 'wifiFailed',
  timeoutOccurred: 'wifiNotFound',
  android10ImmediatelyDroppedConnection: 'wifiUnconfirmed',
  // iOS
  userDenied: 'wifiDeclined',
  unableToConnect: 'wifiUnconfirmed',
};

function convertJoinError({code = 'unknown'}: {code?: string}): LinkError {
  return new LinkError(
    LINK_ERROR_CODES[code] ?? 'wifiFailed',
    `The Wi-Fi join failed with code ${code}`,
  );
}

/** Counts only while the app is active, from zero each time, so a system prompt never times out. */
function startActiveTimeout(
  onTimeout: () => void,
  timeoutMs: number,
): Unsubscribe {
  let timer = setTimeout(onTimeout, timeoutMs);
  const subscription = AppState.addEventListener('change', state => {
    clearTimeout(timer);
    if (state === 'active') {
      timer = setTimeout(onTimeout, timeoutMs);
    }
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export class SystemWifiClient implements WifiClient {
  private rejectPendingJoin: ((error: LinkError) => void) | null = null;

  joinNetwork(
    {ssid, password}: WifiCredentials,
    timeoutMs: number,
  ): Promise<void> {
    this.abandonPendingJoin();
    const cancelTimeout = startActiveTimeout(
      () => this.handleTimeout(timeoutMs),
      timeoutMs,
    );
    return new Promise<void>((resolve, reject) => {
      this.rejectPendingJoin = reject;
      WifiManager.connectToProtectedWifiSSID({
        ssid,
        password,
        isWEP: false,
        timeout: LIBRARY_TIMEOUT_SECONDS,
      }).then(
        () => resolve(),
        error => reject(convertJoinError(error)),
      );
    }).finally(cancelTimeout);
  }

  leaveNetwork(ssid: string): void {
    this.abandonPendingJoin();
    const disconnection =
      Platform.OS === 'ios'
        ? WifiManager.disconnectFromSSID(ssid)
        : WifiManager.disconnect();
    disconnection.catch(() => {});
  }

  async checkLocalNetworkDenied(host: string): Promise<boolean> {
    // Android enforces its local network permission from target SDK 37.
    if (Platform.OS !== 'ios') {
      return false;
    }
    const isBlocked = await createLocalNetworkProbe().checkAccessDenied(
      host,
      PROBE_TIMEOUT_MS,
    );
    // The route is also blocked while the prompt is open, which makes the app inactive.
    return isBlocked && AppState.currentState === 'active';
  }

  private handleTimeout(timeoutMs: number): void {
    this.rejectPendingJoin?.(
      new LinkError(
        'wifiNotFound',
        `The Wi-Fi join timed out after ${timeoutMs} ms`,
      ),
    );
    // On iOS this would delete the configuration, and the next attempt would prompt again.
    if (Platform.OS === 'android') {
      WifiManager.disconnect().catch(() => {});
    }
  }

  /** The library never settles the promise of an Android request that was withdrawn. */
  private abandonPendingJoin(): void {
    this.rejectPendingJoin?.(
      new LinkError('wifiFailed', 'The Wi-Fi join was abandoned'),
    );
  }
}
