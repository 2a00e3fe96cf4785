export const messages = {
  title: 'Connect',
  introduction: 'Turn on your camera and keep it close.',
  bluetoothStatus: {
    on: 'Bluetooth on',
    off: 'Bluetooth off',
    denied: 'Bluetooth denied',
    undetermined: 'Bluetooth needed',
  },
  nearby: 'Nearby',
  connecting: 'Connecting',
  saved: 'Saved',
  scan: 'Scan',
  stopScanning: 'Stop scanning',
  continueWithoutCamera: 'Continue without a camera',
  openSettings: 'Open Settings',
  retry: 'Retry',
  forget: 'Forget',
  officialAppHint: 'Close the official app on every nearby phone.',
  formatSignal: (level: number, maximum: number): string =>
    `Signal ${level} of ${maximum}`,
  formatForgetLabel: (name: string): string => `Forget ${name}`,
  readyToScan: {
    title: 'Find your camera',
    description: 'Tap Scan to look for it nearby.',
  },
  permissionNeeded: {
    title: 'Find your camera',
    description: 'Tap Scan, then allow Bluetooth.',
  },
  scanning: {
    title: 'Looking for cameras…',
    description: 'They appear here when in range.',
  },
  nothingSaved: {
    title: 'No saved cameras yet',
    description: 'Cameras you connect appear here.',
  },
  progress: 'Connection progress',
  segments: {
    bluetooth: 'Bluetooth',
    pairing: 'Pairing',
    wifi: 'Wi-Fi',
    video: 'Video',
  },
  steps: {
    bluetooth: {
      title: 'Reaching the camera',
      hint: 'Keep it on and close by.',
    },
    pairing: {
      title: 'Pairing with the camera',
      hint: 'If its screen shows a request, accept it.',
    },
    approval: {
      title: 'Approve on the camera',
      hint: 'Accept the request on its screen.',
    },
    wifi: {
      title: 'Joining the camera’s Wi-Fi',
      hint: 'If your phone asks to join, accept.',
    },
    video: {
      title: 'Starting the live view',
      hint: 'If your phone asks for network access, allow it.',
    },
  },
  location: {
    title: 'Allow location for Wi-Fi',
    description:
      'The picture comes over the camera’s own network, and Android only lets apps with precise location access join it. Panbar never reads where you are.',
    confirmLabel: 'Continue',
    cancelLabel: 'Not now',
  },
} as const;
