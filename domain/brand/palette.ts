import type { BrandColors } from './brandSchema';
import { contrast } from './contrast';

const LIGHT = {
  page: '#F5F5F5',
  surface: '#FFFFFF',
  /** Skeletons, tracks and wells on a page or card. */
  muted: '#EAEAEA',
  divider: '#E6E6E6',
  /** The edge of a control, which needs a contrast of 3. */
  outline: '#8A8A8A',
  text: '#212121',
  textSecondary: '#616161',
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

const DARK: typeof LIGHT = {
  ...LIGHT,
  page: '#121212',
  surface: '#1E1E1E',
  muted: '#2C2C2C',
  divider: '#333333',
  outline: '#7A7A7A',
  text: '#FFFFFF',
  textSecondary: '#B0B0B0',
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

export const SCHEMES = ['light', 'dark'] as const;
export type Scheme = (typeof SCHEMES)[number];

/** One of the two has a contrast of 4.5 on any fill. */
const inkOn = (fill: string) => (contrast(LIGHT.white, fill) >= 4.5 ? LIGHT.white : LIGHT.black);

/** Every colour of the app and of the server's pages. */
export function paletteOf(colors: BrandColors, scheme: Scheme) {
  const { primary, accent, link, tint } = colors[scheme];
  return {
    ...(scheme === 'light' ? LIGHT : DARK),
    /** A fill. As text it may be too light: use `info`. */
    primary,
    onPrimary: inkOn(primary),
    accent,
    onAccent: inkOn(accent),
    info: link,
    infoSoft: tint,
  };
}

export type ColorName = keyof ReturnType<typeof paletteOf>;

/** Each tone is a text colour, and `${tone}Soft` is its ground. */
export const TONES = ['info', 'success', 'warning', 'error', 'neutral'] as const;
export type Tone = (typeof TONES)[number];
