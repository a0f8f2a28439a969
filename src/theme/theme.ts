import { DarkTheme, type Theme } from '@react-navigation/native';
import { Platform, type TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

/** Amber means a lock is on, blue selection or a primary action, red failure or destruction. */
export const colors = {
  background: '#05070D',
  backgroundClear: '#05070D00',
  surface: '#0F172A',
  raisedSurface: '#11151F',
  control: '#1C2333',
  /** For controls that lie on the glow. */
  translucentControl: '#FFFFFF17',
  border: '#1E293B',
  inputBorder: '#334155',
  text: '#F8FAFC',
  bodyText: '#CBD5E1',
  secondaryText: '#94A3B8',
  primary: '#1C4AED',
  primaryGradientEnd: '#1566C0',
  primaryTint: '#12204F',
  glowCore: '#2B7BB9',
  accent: '#93C5FD',
  selectedFill: '#14286E',
  selectedBorder: '#60A5FA',
  lock: '#FBBF24',
  onLock: '#1A1300',
  lockTint: '#2B2618',
  success: '#34D399',
  successTint: '#0B2A22',
  error: '#F87171',
  errorTint: '#2C151A',
  errorBorder: '#7F2D32',
  destructive: '#DC2626',
  backdrop: '#000000B3',
  shadow: '#00000099',
  /** QR codes are dark on white. */
  paper: '#FFFFFF',
  ink: '#0F172A',
  secondaryInk: '#475569',
} as const;

export type ColorName = keyof typeof colors;

/** The colour pairs of icon chips, pills and banners. */
export const tones = {
  primary: { foreground: 'accent', background: 'primaryTint' },
  neutral: { foreground: 'secondaryText', background: 'control' },
  lock: { foreground: 'lock', background: 'lockTint' },
  success: { foreground: 'success', background: 'successTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const radii = { tile: 14, card: 18, sheet: 28, pill: 999 } as const;

export const layout = {
  screenMargin: 16,
  gap: 8,
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  maxContentWidth: 640,
  maxGridWidth: 1100,
  disabledOpacity: 0.5,
  maxFontScale: 2,
  maxBarFontScale: 1.35,
} as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.text,
    primaryContainer: colors.selectedFill,
    secondaryContainer: colors.selectedFill,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.control,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.inputBorder,
    outlineVariant: colors.border,
    error: colors.error,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
};
