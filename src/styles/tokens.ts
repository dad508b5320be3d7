import type {TeamColor} from '../../domain/teams/models';

export const colors = {
  background: '#000000',
  surface: '#171717',
  surfaceSelected: '#262626',
  segmentTrackBackground: '#131313',
  inputBackground: '#222222',
  dialogBackground: '#1F1F1F',
  primaryButton: '#E8E8E8',
  secondaryButton: '#2B2B2B',
  destructiveButton: '#B92B2B',
  /** A secondary button on a gradient. */
  translucentButton: '#FFFFFF1A',
  textPrimary: '#FFFFFF',
  textSecondary: '#9A9A9A',
  /** Secondary text on a team gradient. */
  textOnGradient: '#D0D0D0',
  textInverse: '#000000',
  textLink: '#54AFFF',
  divider: '#FFFFFF0F',
  outline: '#FFFFFF29',
  /** An empty bar segment, an inactive accent or a switch track. */
  inactive: '#3A3A3A',
  backdrop: '#000000B3',
  success: '#10B981',
  successBackground: '#0B2A20',
  warning: '#FBBF24',
  warningBackground: '#2E2410',
  error: '#F87171',
  errorBackground: '#361D1D',
  infoBackground: '#0F2438',
  /** The unread badge and the on-air indicator. */
  alert: '#DC2626',
  brand: '#2563EB',
  opponent: '#52525B',
  transparent: '#00000000',
} as const;

export type ColorName = keyof typeof colors;

/** Each carries white text at a contrast of at least 4.5:1. */
export const teamColors: Record<TeamColor, string> = {
  blue: '#2563EB',
  navy: '#2B3F94',
  teal: '#0F766E',
  green: '#15803D',
  gold: '#A16207',
  orange: '#C2410C',
  red: '#DC2626',
  maroon: '#9F1239',
  pink: '#C0267A',
  purple: '#7C3AED',
};

export const avatarColors = [
  '#37345F',
  '#335C38',
  '#5A5B30',
  '#32595C',
  '#5C3352',
  '#5E4130',
  '#33486B',
] as const;

/** The text colour and the background of a status, for chips and banners. */
export const tones = {
  neutral: {foreground: 'textSecondary', background: 'secondaryButton'},
  info: {foreground: 'textLink', background: 'infoBackground'},
  success: {foreground: 'success', background: 'successBackground'},
  warning: {foreground: 'warning', background: 'warningBackground'},
  error: {foreground: 'error', background: 'errorBackground'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;

export type Tone = keyof typeof tones;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radii = {input: 8, card: 12, bubble: 16, full: 999} as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  condensedSemibold: 'BarlowCondensed-SemiBold',
  condensedBold: 'BarlowCondensed-Bold',
} as const;

export const textVariants = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  heading: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 20},
  bodyStrong: {fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20},
  secondary: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  secondaryStrong: {fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.medium, fontSize: 11, lineHeight: 14},
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  /** Scores, dates and jersey numbers. */
  numeral: {fontFamily: fonts.condensedBold, fontSize: 28, lineHeight: 32},
} as const;

export type TextVariant = keyof typeof textVariants;

/** Window sizes in dp. */
export const breakpoints = {
  regularWidth: 600,
  splitWidth: 840,
  regularHeight: 500,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  scoringTouchTarget: 72,
  dialogWidth: 440,
  formWidth: 560,
  chatWidth: 760,
} as const;

export const opacities = {pressed: 0.6, disabled: 0.4} as const;

/** Appends an alpha channel to a six-digit hex colour. `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
