import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F6F4EA',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEBDD',
  text: '#1B1F1A',
  textSecondary: '#4D5448',
  placeholder: '#696E5E',
  border: '#DAD6C4',
  borderStrong: '#82866F',
  primary: '#24452F',
  primarySoft: '#E4EDE1',
  onPrimary: '#FFFFFF',
  planned: '#2A516B',
  plannedSoft: '#E3EDF3',
  warning: '#734900',
  warningSoft: '#FBEFD2',
  danger: '#932F26',
  dangerSoft: '#F8E4E0',
  backdrop: '#14171099',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#141710',
  surface: '#1E2219',
  surfaceMuted: '#272C21',
  text: '#ECEADB',
  textSecondary: '#B6B9A6',
  placeholder: '#8F9481',
  border: '#32382B',
  borderStrong: '#737A66',
  primary: '#93BE97',
  primarySoft: '#263526',
  onPrimary: '#12170F',
  planned: '#94BBD6',
  plannedSoft: '#1F2F3A',
  warning: '#E5BB66',
  warningSoft: '#382C10',
  danger: '#E79488',
  dangerSoft: '#3A211D',
  backdrop: '#000000B3',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The foreground and background of badges, icon tiles and notices. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  planned: { foreground: 'planned', background: 'plannedSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const RADIUS = { chip: 8, control: 12, card: 16 } as const;
export const SIZES = {
  touchTarget: 48,
  field: 52,
  mainAction: 56,
  contentWidth: 720,
  wideLayoutWidth: 900,
} as const;
export const SHADOW = '0 4px 12px rgba(0, 0, 0, 0.2)';
export const MOTION_MS = 200;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  serif: 'SourceSerif4_600SemiBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.serif, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryMedium: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: FONTS.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
