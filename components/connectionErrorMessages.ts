import type {ConnectionError} from '../camera/connection/CameraConnection';
import type {Permissions} from '../services/device';

export interface ConnectionErrorMessage {
  title: string;
  /** One sentence that also reads well without the title, under "No video — control only". */
  hint: string;
  /** The page of the system settings that resolves the error. */
  settingsPage?: Parameters<Permissions['openSettings']>[0];
}

export const CONNECTION_ERROR_MESSAGES: Record<
  ConnectionError,
  ConnectionErrorMessage
> = {
  bluetoothDenied: {
    title: 'Bluetooth access is off',
    hint: 'Allow Bluetooth for Panbar in Settings, so that it can find your camera.',
    settingsPage: 'app',
  },
  bluetoothOff: {
    title: 'Bluetooth is off',
    hint: 'Turn on Bluetooth, so that Panbar can find your camera.',
    settingsPage: 'bluetooth',
  },
  bluetoothFailed: {
    title: 'Bluetooth isn’t responding',
    hint: 'Turn Bluetooth off and on, then try again.',
  },
  scanTimeout: {
    title: 'No cameras found',
    hint: 'Check that the camera is on and close by.',
  },
  cameraBusy: {
    title: 'Camera busy — close the official app and retry',
    hint: 'Check that it is on, and look for a request on its screen.',
  },
  approvalTimeout: {
    title: 'Approve on the camera, then retry',
    hint: 'Accept the request on the camera’s screen.',
  },
  stepTimeout: {
    title: 'The camera stopped responding',
    hint: 'Move closer, or restart the camera.',
  },
  locationDenied: {
    title: 'Location access is off',
    hint: 'Android needs precise location access to join the camera’s Wi-Fi.',
    settingsPage: 'app',
  },
  locationOff: {
    title: 'Location is off',
    hint: 'Android needs Location turned on to find the camera and its Wi-Fi.',
    settingsPage: 'location',
  },
  wifiOff: {
    title: 'Wi-Fi is off',
    hint: 'Turn on Wi-Fi to see the picture.',
    settingsPage: 'wifi',
  },
  wifiDeclined: {
    title: 'Wi-Fi request declined',
    hint: 'Retry, and accept the request to join the camera’s Wi-Fi.',
  },
  wifiNotFound: {
    title: 'Camera Wi-Fi not found',
    hint: 'Couldn’t find the camera’s Wi-Fi.',
  },
  wifiPending: {
    title: 'Joining the camera’s Wi-Fi',
    hint: 'Joining the camera’s Wi-Fi, which can take a minute.',
  },
  wifiUnconfirmed: {
    title: 'Couldn’t join the camera’s Wi-Fi',
    hint: 'The phone didn’t stay on the camera’s Wi-Fi.',
  },
  wifiFailed: {
    title: 'Wi-Fi failed',
    hint: 'Couldn’t join the camera’s Wi-Fi.',
  },
  localNetworkDenied: {
    title: 'Local network access is off',
    hint: 'Allow Local Network for Panbar in Settings.',
    settingsPage: 'app',
  },
  socketFailed: {
    title: 'Couldn’t reach the camera over Wi-Fi',
    hint: 'Turn off Personal Hotspot, and stay on the camera’s Wi-Fi.',
  },
  noDatagrams: {
    title: 'Nothing arrives from the camera',
    hint: 'Turn off any VPN or ad blocker: they can block the picture.',
  },
  connectionHeld: {
    title: 'The camera is still connected elsewhere',
    hint: 'The camera still holds an earlier connection, for up to a minute.',
  },
  videoPending: {
    title: 'Starting the live view',
    hint: 'Waiting for the first picture.',
  },
  videoTimeout: {
    title: 'No picture',
    hint: 'The camera sends no picture, so close the official app and retry.',
  },
  playbackOpen: {
    title: 'The camera is in playback',
    hint: 'Close playback on the camera to see the picture.',
  },
  linkLost: {
    title: 'Connection lost',
    hint: 'Panbar reconnects as soon as the camera is on and in range.',
  },
};
