const LIGHT_PALETTE = {
  page: '#F5F5F5',
  surface: '#FFFFFF',
  /** Skeletons, tracks and wells on a page or card. */
  muted: '#EAEAEA',
  divider: '#E6E6E6',
  /** The edge of a control, which needs a contrast of 3. */
  outline: '#8A8A8A',
  text: '#212121',
  textSecondary: '#616161',
  /** A fill. As text on the grey page it is too light: use `info`. */
  primary: '#1976D2',
  onPrimary: '#FFFFFF',
  accent: '#FF9800',
  onAccent: '#000000',
  info: '#1565C0',
  infoSoft: '#E3F2FD',
  success: '#256B29',
  successSoft: '#E8F5E9',
  warning: '#8A4B00',
  warningSoft: '#FFF3E0',
  error: '#B00020',
  errorSoft: '#FFEBEE',
  neutral: '#595959',
  neutralSoft: '#EEEEEE',
  inverse: '#2B2B2B',
  onInverse: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  /** The same in both themes: over photos and the camera, and behind QR codes. */
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
};

export type ColorName = keyof typeof LIGHT_PALETTE;

const DARK_PALETTE: Record<ColorName, string> = {
  ...LIGHT_PALETTE,
  page: '#121212',
  surface: '#1E1E1E',
  muted: '#2C2C2C',
  divider: '#333333',
  outline: '#7A7A7A',
  text: '#FFFFFF',
  textSecondary: '#B0B0B0',
  primary: '#90CAF9',
  onPrimary: '#000000',
  accent: '#FFCC80',
  info: '#90CAF9',
  infoSoft: '#15293B',
  success: '#A5D6A7',
  successSoft: '#1A2E1C',
  warning: '#FFCC80',
  warningSoft: '#382A12',
  error: '#F2A3AE',
  errorSoft: '#3B1C21',
  neutral: '#C2C2C2',
  neutralSoft: '#2C2C2C',
  inverse: '#EEEEEE',
  onInverse: '#121212',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Each tone is a text colour, and `${tone}Soft` is its ground. */
export type Tone = 'info' | 'success' | 'warning' | 'error' | 'neutral';

export const fonts = { regular: 'PlusJakartaSans-Regular', medium: 'PlusJakartaSans-SemiBold', bold: 'PlusJakartaSans-Bold' };

const type = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};
export type TextVariant = keyof typeof type;

const tokens = {
  spacing: { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 },
  radius: { control: 8, card: 16, pill: 999 },
  size: { touch: 44, control: 48, content: 720, dialog: 480 },
  /** Cards in a tier's colour, the same in both themes. White text has a contrast of 4.5 on each. */
  tiers: { silver: '#546475', gold: '#8F6400', platinum: '#2B2F4A' },
  /** Washed over a plan's units, the same in both themes. */
  categories: {
    home_living: '#FB8C00',
    fashion: '#BA68C8',
    lifestyle: '#26A69A',
    kids: '#FDD835',
    entertainment: '#5C6BC0',
    culinary: '#EF5350',
  },
  type,
};

export const lightTheme = {
  ...tokens,
  isDark: false,
  colors: LIGHT_PALETTE,
  shadow: { low: '0 1px 3px rgba(0, 0, 0, 0.1)', high: '0 4px 16px rgba(0, 0, 0, 0.2)' },
};
export type Theme = typeof lightTheme;

export const darkTheme: Theme = { ...lightTheme, isDark: true, colors: DARK_PALETTE };

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];
