export const messages = {
  title: 'Connection log',
  share: 'Share log',
  shareFailed: 'Couldn’t share the log',
  description:
    'Newest first. The log holds no passwords and is erased when Panbar closes.',
  empty: {
    title: 'Nothing logged yet',
    description: 'Events appear here when you scan for or connect to a camera.',
  },
} as const;
