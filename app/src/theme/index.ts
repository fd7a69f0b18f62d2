import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#07519C',
  primaryDark: '#021C36',
  primarySoft: '#E3EFFB',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#D5E4F5',
  page: '#F5FAFE',
  card: '#FFFFFF',
  border: '#E7EEF7',
  field: '#F9FBFF',
  fieldBorder: '#C9D4E3',
  heading: '#0B2B45',
  body: '#41546E',
  muted: '#52627A',
  off: '#8494AA',
  danger: '#B3191F',
  warning: '#7A4A00',
  success: '#14663F',
  scrim: 'rgba(2, 28, 54, 0.55)',
  viewer: '#000000',
  /** Arrows and circles on a photo. */
  mark: '#F5222D',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const gradient = [colors.primary, colors.primaryDark] as const;

/** Amber means waiting, red means act now. Each `text` keeps a contrast of 4.5 on its `fill`. */
export const tones = {
  neutral: { fill: '#EDF1F7', text: colors.body },
  info: { fill: colors.primarySoft, text: colors.primary },
  success: { fill: '#E1F4EA', text: colors.success },
  warning: { fill: '#FFF2D9', text: colors.warning },
  danger: { fill: '#FDE7E7', text: colors.danger },
} as const;
export type Tone = keyof typeof tones;

export { categoryColors, riskColors, severityColors } from '@incident/core/charts/palette';

export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 6, field: 12, card: 16, sheet: 28, pill: 999 } as const;

export const size = {
  hairline: 1,
  outline: 2,
  accent: 4,
  progress: 8,
  dot: 10,
  counter: 20,
  /** A line of an outline, which only wide windows show. */
  outlineRow: 32,
  touch: 48,
  button: 52,
  raisedButton: 62,
  /** Four fit across a card on a 360 px phone. */
  photoTile: 67,
  shortTextArea: 68,
  thumbnail: 72,
  textArea: 96,
  /** An icon beside the longest word of a category. */
  wordTile: 140,
  pie: 144,
  qr: 208,
  sidebar: 232,
  sidePanel: 330,
  dialog: 480,
  narrow: 720,
  page: 1180,
  /** For a screen that is worked in at length. From a window this wide, short fields go three to a line. */
  desk: 1560,
  /** From this window width the app is laid out as the web companion. */
  wide: 900,
} as const;

/** The layout of a row that is one target for a thumb. */
export const touchRow = {
  minHeight: size.touch,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
} as const;

export const iconSize = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const shadow = {
  card: { boxShadow: '0 2px 10px rgba(11, 43, 69, 0.05)' },
  raised: { boxShadow: '0 6px 18px rgba(2, 28, 54, 0.28)' },
} as const;

export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  icons: 'AppIcons',
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number, color: string) =>
  ({ fontFamily, fontSize, lineHeight, color }) satisfies TextStyle;

export const typography = {
  figure: face(fonts.bold, 28, 34, colors.heading),
  title: face(fonts.bold, 22, 28, colors.heading),
  heading: face(fonts.bold, 17, 23, colors.heading),
  strong: face(fonts.semibold, 15, 21, colors.heading),
  body: face(fonts.regular, 15, 22, colors.body),
  // Under 16 px, Safari zooms the page when a field takes focus.
  input: face(fonts.regular, 16, 22, colors.heading),
  label: face(fonts.semibold, 14, 19, colors.heading),
  caption: face(fonts.regular, 13, 18, colors.muted),
  small: face(fonts.semibold, 12, 16, colors.muted),
} as const;
export type TextVariant = keyof typeof typography;

/** As on the platforms, text that is large already follows the system's text size less far. */
export const textGrowth: Partial<Record<TextVariant, number>> = { figure: 1.4, title: 1.45, heading: 1.75 };

/** For text in a bar that never scrolls away. */
export const BAR_TEXT_GROWTH = 1.2;
