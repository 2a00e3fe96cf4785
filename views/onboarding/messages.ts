export const messages = {
  title: 'Welcome to Panbar',
  introduction:
    'Pan, tilt and zoom your pocket camera from across the room. Three things first.',
  officialApp: {
    title: 'Close the official app',
    description:
      'DJI Mimo can hold the camera’s wireless link. Close it on every nearby phone before you connect.',
  },
  heat: {
    title: 'Keep the camera cool',
    description:
      'In long sessions it may shut down from heat within an hour. Cooling it is your responsibility.',
  },
  licence: {
    title: 'Unofficial and private',
    description:
      'Not affiliated with DJI. Derived from open-source work under Apache 2.0. Panbar collects no data.',
  },
  accept: 'I understand',
} as const;
