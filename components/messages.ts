export const messages = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  experimental: 'Experimental',
  undo: 'Undo',
  verified: 'Verified',
} as const;
