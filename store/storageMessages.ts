import type {StorageFault} from './storageFaults';

export const storageMessages = {
  /** A toast shows the title; the banner on Presets and Settings adds the description. */
  faults: {
    writeFailed: {
      title: 'Couldn’t save your changes',
      description:
        'Panbar keeps trying while it is open. Free some space on this phone.',
    },
    newerVersion: {
      title: 'Saved data needs a newer Panbar',
      description:
        'It is untouched. Update Panbar to open it; until then, some changes won’t be saved.',
    },
    readFailed: {
      title: 'Couldn’t load saved data',
      description:
        'It is untouched. Restart Panbar to try again; until then, some changes won’t be saved.',
    },
    damaged: {
      title: 'Some saved data was damaged',
      description:
        'That part was reset and the rest is intact. Check your presets and settings.',
    },
  } satisfies Record<StorageFault, {title: string; description: string}>,
  writeRecovered: 'Your changes are saved',
  deleteFailed: 'Couldn’t delete saved data — trying again',
} as const;
