import type {TextStyle} from 'react-native';

export const colors = {
  background: '#0B0C0E',
  monitor: '#000000',
  surface: '#16181C',
  raised: '#24272E',
  track: '#353941',
  divider: 'rgba(255, 255, 255, 0.08)',
  // The alpha keeps `textSecondary` at a contrast of 4.5:1 over a white picture.
  overlay: 'rgba(18, 20, 24, 0.87)',
  overlayBorder: 'rgba(255, 255, 255, 0.17)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  text: '#F4F5F7',
  textSecondary: '#9BA1AC',
  textDisabled: '#6B717C',
  accent: '#FFB224',
  accentSurface: '#2B2008',
  accentBorder: '#8A6418',
  onAccent: '#16110A',
  recording: '#E5322D',
  danger: '#C4211C',
  onDanger: '#FFFFFF',
  error: '#FF6B63',
  errorSurface: '#382224',
  errorBorder: '#8A413F',
  success: '#3DD68C',
  successSurface: '#1A3329',
  info: '#5CA8FF',
  infoSurface: '#1F2C3D',
} as const;

export type ColorRole = keyof typeof colors;

/** Each weight is its own family, named after its file, so no style sets `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
} as const;

export const typography = {
  title: {
    fontFamily: fonts.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  heading: {fontFamily: fonts.semiBold, fontSize: 19, lineHeight: 24},
  button: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 20},
  strong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  secondary: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  section: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  caption: {
    fontFamily: fonts.semiBold,
    fontSize: 10,
    lineHeight: 13,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  number: {fontFamily: fonts.mono, fontSize: 14, lineHeight: 18},
  smallNumber: {fontFamily: fonts.mono, fontSize: 12, lineHeight: 16},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Values for `maxFontSizeMultiplier`, by the container of the text. */
export const fontScaleLimits = {
  /** It cannot grow. */
  fixed: 1.1,
  /** It grows, but has a narrow column or does not scroll. */
  compact: 1.4,
  /** It grows and scrolls. */
  content: 2,
} as const;

export const radii = {
  card: 16,
  button: 14,
  tile: 12,
  scope: 10,
  badge: 6,
  round: 999,
} as const;

export const SCREEN_MARGIN = 16;
export const CARD_PADDING = 14;
export const MINIMUM_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
