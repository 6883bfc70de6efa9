import { BRAND } from '../domain/brand/brand';
import { paletteOf } from '../domain/brand/palette';

export type { ColorName, Tone } from '../domain/brand/palette';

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
  /** `topBar` reaches past a screen's header, Home's bell and a tall sheet's Close. */
  size: { touch: 44, control: 48, content: 720, dialog: 480, topBar: 76 },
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
  colors: paletteOf(BRAND.colors, 'light'),
  shadow: { low: '0 1px 3px rgba(0, 0, 0, 0.1)', high: '0 4px 16px rgba(0, 0, 0, 0.2)' },
};
export type Theme = typeof lightTheme;

export const darkTheme: Theme = { ...lightTheme, isDark: true, colors: paletteOf(BRAND.colors, 'dark') };

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];
