import type { TextStyle } from 'react-native';

const palette = {
  white: '#ffffff',
  black: '#000000',
  slate200: '#e2e8f0',
  slate400: '#94a3b8',
  slate500: '#64748b',
  slate700: '#334155',
  slate800: '#1e293b',
  slate900: '#0f172a',
  slate950: '#020617',
  cyan400: '#22d3ee',
  cyan800: '#155e75',
  sky300: '#7dd3fc',
  sky400: '#38bdf8',
  sky500: '#0ea5e9',
  sky700: '#0369a1',
  sky900: '#0c4a6e',
  indigo300: '#a5b4fc',
  indigo600: '#4f46e5',
  violet300: '#c4b5fd',
  violet500: '#8b5cf6',
  violet600: '#7c3aed',
  violet700: '#6d28d9',
  teal700: '#0f766e',
  emerald200: '#a7f3d0',
  emerald400: '#34d399',
  emerald500: '#10b981',
  emerald700: '#047857',
  amber200: '#fde68a',
  amber400: '#fbbf24',
  amber500: '#f59e0b',
  yellow300: '#fde047',
  red300: '#fca5a5',
  red500: '#ef4444',
  red600: '#dc2626',
  red800: '#991b1b',
} as const;

/** Appends `opacity` (0 to 1) to a `#rrggbb` color. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export const colors = {
  background: palette.slate900,
  /** Behind photos and video. */
  backgroundDeep: palette.slate950,
  card: palette.slate800,
  /** Avatars, tracks and skeletons on a card. */
  raised: palette.slate700,
  border: applyOpacity(palette.white, 0.08),
  borderStrong: applyOpacity(palette.white, 0.18),
  inputBorder: palette.slate500,
  subtleFill: applyOpacity(palette.white, 0.06),
  scrim: applyOpacity(palette.black, 0.66),
  shadow: applyOpacity(palette.black, 0.45),
  transparent: 'transparent',

  title: palette.white,
  body: palette.slate200,
  secondary: palette.slate400,
  /** The label on a primary or attention fill. */
  onBright: palette.slate900,
  link: palette.sky400,
  focus: palette.cyan400,
  senderName: palette.indigo300,
  /** The surface of an alert about the user's own safety. */
  alarm: palette.red800,
  progress: palette.emerald500,

  headerControl: applyOpacity(palette.white, 0.14),
  headerControlBorder: applyOpacity(palette.white, 0.28),
  headerDecoration: applyOpacity(palette.white, 0.07),
  /** A recessed area on a gradient. */
  gradientInset: applyOpacity(palette.slate900, 0.32),
  goodOnGradient: palette.emerald200,
  attentionOnGradient: palette.amber200,
  tabBar: palette.slate950,
  captureHalo: applyOpacity(palette.indigo600, 0.28),
  logoGlow: applyOpacity(palette.sky500, 0.35),
} as const;

export interface ToneColors {
  /** Text and icons on the background, a card or `tint`. */
  text: string;
  fill: string;
  /** Text and icons on `fill`. */
  onFill: string;
  tint: string;
  border: string;
}

function createTone(accent: string, text: string, fill: string, onFill: string): ToneColors {
  return {
    text,
    fill,
    onFill,
    tint: applyOpacity(accent, 0.12),
    border: applyOpacity(accent, 0.3),
  };
}

export const tones = {
  neutral: createTone(palette.slate400, palette.slate200, palette.slate700, palette.white),
  info: createTone(palette.sky500, palette.sky300, palette.sky500, palette.slate900),
  good: createTone(palette.emerald500, palette.emerald400, palette.emerald700, palette.white),
  attention: createTone(palette.amber500, palette.amber400, palette.amber500, palette.slate900),
  danger: createTone(palette.red500, palette.red300, palette.red600, palette.white),
  brand: createTone(palette.violet500, palette.violet300, palette.violet600, palette.white),
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  primary: [palette.cyan400, palette.sky500],
  attention: [palette.amber400, palette.amber500],
  danger: [palette.red600, palette.red800],
  messages: [palette.indigo600, palette.violet700],
  roster: [palette.teal700, palette.cyan800],
  incidents: [palette.sky700, palette.sky900],
  settings: [palette.slate800, palette.slate700],
  ownBubble: [palette.indigo600, palette.violet600],
  team: [palette.violet600, palette.violet700],
  capture: [palette.sky500, palette.indigo600],
  fade: [applyOpacity(palette.slate900, 0), palette.slate900],
  page: [palette.slate900, palette.slate800],
} as const;

export type GradientName = keyof typeof gradients;

export const mapColors = {
  land: '#16213a',
  road: '#27344d',
  majorRoad: '#3a4a68',
  water: '#071226',
  park: '#14352f',
  label: '#b6c2d4',
  labelBackground: applyOpacity(palette.slate950, 0.85),
  markerOutline: palette.white,
  ownPosition: palette.cyan400,
  cluster: palette.indigo600,
  vehicle: palette.sky700,
  media: palette.violet600,
} as const;

export const annotationColors = {
  yellow: palette.yellow300,
  red: palette.red500,
  cyan: palette.cyan400,
  white: palette.white,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  tag: 8,
  input: 12,
  button: 16,
  bubble: 18,
  card: 20,
  sheet: 24,
  header: 28,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  largeButton: 56,
  tabBar: 70,
  /** How far the Capture button and its halo rise above the tab bar. */
  tabBarRise: 14,
  /** Below this window width, layouts use their compact form. */
  compactWidth: 360,
} as const;

export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 40, color: colors.title },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32, color: colors.title },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 27, color: colors.title },
  cardTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24, color: colors.title },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 23, color: colors.title },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21, color: colors.title },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, color: colors.body },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 19, color: colors.body },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19, color: colors.secondary },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17, color: colors.body },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17, color: colors.secondary },
  section: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: colors.secondary,
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** `maxFontSizeMultiplier` values: `content` for what scrolls, `chrome` for fixed bars and badges. */
export const fontScaleLimits = { content: 2, chrome: 1.3 } as const;

export const motion = { pressScale: 0.98, transitionMs: 220 } as const;

export const opacities = { pressed: 0.8, disabled: 0.45 } as const;

export const shadows = { floating: `0 10px 24px ${colors.shadow}` } as const;
