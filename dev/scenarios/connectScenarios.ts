import {
  applyToCameras,
  overrideConditions,
  overrideFaults,
  type Scenario,
} from './Scenario';

export const CONNECT_SCENARIOS: Scenario[] = [
  {
    id: 'nothing-found',
    label: 'No camera advertises',
    apply: overrideFaults({busy: 'noAdvertisement'}),
  },
  {
    id: 'bluetooth-unanswered',
    label: 'Bluetooth unanswered',
    apply: overrideFaults({busy: 'connectUnanswered'}),
  },
  {
    id: 'busy',
    label: 'Busy: pairing refused',
    apply: overrideFaults({busy: 'pairingRefused'}),
  },
  {
    id: 'busy-silent',
    label: 'Busy: pairing unanswered',
    apply: overrideFaults({busy: 'pairingUnanswered'}),
  },
  {
    id: 'busy-disconnects',
    label: 'Busy: disconnects',
    apply: overrideFaults({busy: 'pairingDisconnects'}),
  },
  {
    id: 'busy-credentials',
    label: 'Busy: password withheld',
    apply: overrideFaults({busy: 'credentialsWithheld'}),
  },
  {
    id: 'approval',
    label: 'Asks for approval',
    apply: overrideFaults({approval: 'prompt'}),
  },
  {
    id: 'approval-silent',
    label: 'Silent until approved',
    apply: overrideFaults({approval: 'silent'}),
  },
  {
    id: 'wifi-fails',
    label: 'Wi-Fi join fails',
    apply: overrideConditions({wifiError: 'wifiFailed'}),
  },
  {
    id: 'wifi-slow',
    label: 'Wi-Fi appears after 60 s',
    apply: overrideFaults({accessPointDelayMs: 60000}),
  },
  {
    id: 'ble-control',
    label: 'Obeys Bluetooth commands',
    apply: overrideFaults({obeysBleCommands: true}),
  },
  {
    id: 'connection-held',
    label: 'Holds an earlier connection',
    apply: overrideFaults({isConnectionHeld: true}),
  },
  {
    id: 'no-video',
    label: 'Video never starts',
    apply: overrideFaults({busy: 'videoUnanswered'}),
  },
  {
    id: 'approve',
    label: 'Approve on camera',
    isEvent: true,
    apply: applyToCameras(camera => camera.approvePairing()),
  },
  {
    id: 'long-name',
    label: 'Rename',
    isEvent: true,
    apply: applyToCameras(camera =>
      camera.setName(`Main Hall Balcony, ${camera.identity.model}`),
    ),
  },
  {
    id: 'password-reset',
    label: 'Reset Wi-Fi password',
    isEvent: true,
    needsVideo: true,
    apply: applyToCameras(camera => camera.accessPoint.resetPassword()),
  },
];
