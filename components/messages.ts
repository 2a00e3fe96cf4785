export const messages = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  experimental: 'Experimental',
  today: 'Today',
  undo: 'Undo',
  verified: 'Verified',
  yesterday: 'Yesterday',
} as const;
