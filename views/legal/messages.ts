export const messages = {
  title: 'Legal and licences',
  notices: 'Notices',
  unofficial: {
    title: 'Unofficial app',
    text: 'Panbar is not affiliated with, endorsed by or supported by DJI. It is derived from open-source work and comes without warranty.',
  },
  trademarks: {
    title: 'Trademarks',
    text: 'DJI, Osmo, Osmo Pocket and Mimo are trademarks of SZ DJI Technology Co., Ltd. They are used only to identify compatible cameras.',
  },
  heat: {
    title: 'Heat',
    text: 'In long sessions the camera may shut down from heat within an hour. Cooling it is your responsibility: shade it or add a fan.',
  },
  privacy: {
    title: 'Privacy',
    text: 'Panbar collects no data and talks only to your camera. Presets, their thumbnails and settings are kept on this device. Panbar never saves the camera’s Wi-Fi password.',
  },
  verified: {
    title: 'What Verified means',
    text: 'Public projects have confirmed the protocol that Panbar uses on a Verified model, the Pocket 4 Pro. Panbar itself has not been run on a camera. On Experimental models, features may fail.',
  },
  credits: 'Credits',
  appLicence: 'Licence',
  fonts: 'Fonts',
  libraries: 'Libraries',
  formatMissingText: (licence: string): string =>
    `Published under the ${licence} licence. The package includes no copy of the text.`,
} as const;
