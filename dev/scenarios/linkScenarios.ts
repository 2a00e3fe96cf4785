import {applyToCameras, overrideConditions, type Scenario} from './Scenario';

export const LINK_SCENARIOS: Scenario[] = [
  {
    id: 'power-off',
    label: 'Camera powered off',
    needsVideo: true,
    apply: applyToCameras((camera, isActive) =>
      isActive ? camera.powerOff() : camera.powerOn(),
    ),
  },
  {
    id: 'outage',
    label: 'Wi-Fi outage',
    needsVideo: true,
    apply: overrideConditions({isOutage: true}),
  },
  {
    id: 'weak-signal',
    label: 'Weak signal',
    needsVideo: true,
    apply: overrideConditions({
      lossRate: 0.05,
      videoLossRate: 0.005,
      reorderRate: 0.02,
    }),
  },
  {
    id: 'frozen',
    label: 'Video frozen',
    needsVideo: true,
    apply: applyToCameras((camera, isActive) => {
      camera.faults.busy = isActive ? 'videoUnanswered' : null;
      camera.stallVideo('enable');
    }),
  },
  {
    id: 'video-stall',
    label: 'Stall video',
    isEvent: true,
    needsVideo: true,
    apply: applyToCameras(camera => camera.stallVideo('handshake')),
  },
  {
    id: 'lost-datagram',
    label: 'Lose a datagram',
    isEvent: true,
    needsVideo: true,
    apply: ({transports}) => transports.dropNextDatagram('video'),
  },
  {
    id: 'decoder-error',
    label: 'Fail the decoder',
    isEvent: true,
    needsVideo: true,
    apply: ({decoder}) => decoder.stop(),
  },
  {
    id: 'bluetooth-drop',
    label: 'Drop Bluetooth',
    isEvent: true,
    needsVideo: true,
    apply: applyToCameras(camera => camera.disconnectBluetooth()),
  },
];
