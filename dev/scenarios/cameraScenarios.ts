import {
  applyToCameras,
  overrideFaults,
  overrideSettings,
  type Scenario,
} from './Scenario';

export const CAMERA_SCENARIOS: Scenario[] = [
  {
    id: 'moving-subject',
    label: 'Moving subject',
    apply: applyToCameras(({subject}, isActive) => {
      subject.isMoving = isActive;
    }),
  },
  {
    id: 'subject-lost',
    label: 'Tracking loses the subject',
    apply: overrideFaults({isSubjectLost: true}),
  },
  {
    id: 'portrait',
    label: '9:16 format',
    apply: overrideSettings({format: 'portrait 1080p'}),
  },
  {
    id: 'square',
    label: '1:1 format',
    apply: overrideSettings({format: 'square 1080p'}),
  },
  {
    id: '4k',
    label: '4K (Pocket 3 zooms to 2×)',
    apply: overrideSettings({format: '4K'}),
  },
  {
    id: 'd-log2',
    label: 'D-Log2 (4 Pro cannot zoom)',
    apply: applyToCameras(({identity, settings}, isActive) => {
      settings.colorMode =
        isActive && identity.model === 'Pocket 4 Pro' ? 'D-Log2' : 'Normal';
    }),
  },
  {
    id: 'overheat',
    label: 'Overheating',
    apply: overrideFaults({isOverheated: true}),
  },
  {
    id: 'low-battery',
    label: 'Low battery',
    apply: overrideSettings({batteryPct: 9}),
  },
  {
    id: 'no-card',
    label: 'No card',
    apply: overrideSettings({storage: 'missing'}),
  },
  {
    id: 'playback',
    label: 'Playback open',
    needsVideo: true,
    apply: overrideSettings({isPlayback: true}),
  },
  {
    id: 'unsupported',
    label: 'EV and zoom unsupported',
    apply: overrideFaults({
      commands: {setEv: 'unsupported', setZoom: 'unsupported'},
    }),
  },
  {
    id: 'recording',
    label: 'Press record',
    isEvent: true,
    apply: applyToCameras(({recorder}) =>
      recorder.setRecording(recorder.getState() === 'idle'),
    ),
  },
  {
    id: 'selfie',
    label: 'Flip 180°',
    isEvent: true,
    apply: applyToCameras(camera => camera.flipGimbal()),
  },
  {
    id: 'moved-by-hand',
    label: 'Turn by hand',
    isEvent: true,
    apply: applyToCameras(camera => camera.setPose({pan: 50, tilt: 0})),
  },
];
