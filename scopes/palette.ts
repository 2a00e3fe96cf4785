/** Measurement colours. Unlike the theme's, they follow the conventions of video scopes. */
export const scopeColors = {
  panel: 'rgba(8, 9, 11, 0.96)',
  graticule: 'rgba(255, 255, 255, 0.3)',
  skinLine: 'rgba(255, 190, 150, 0.7)',
  grid: 'rgba(255, 255, 255, 0.7)',
  gridOutline: 'rgba(0, 0, 0, 0.25)',
} as const;

export const peakingColors = {
  red: '#FF2020',
  blue: '#2080FF',
  white: '#FFFFFF',
} as const;
