import { darkTheme, lightTheme, type ColorName } from './theme';

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue! + 0.05;
}
const contrast = (a: string, b: string) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const TONES = ['info', 'success', 'warning', 'error', 'neutral'] as const;
const INKS: ColorName[] = ['text', 'textSecondary', ...TONES];
const GROUNDS: ColorName[] = ['page', 'surface', 'muted', ...TONES.map(tone => `${tone}Soft` as const)];
const PAIRS: [ColorName, ColorName][] = [
  ...INKS.flatMap(ink => GROUNDS.map((ground): [ColorName, ColorName] => [ink, ground])),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
];

test.each([lightTheme, darkTheme])('text meets WCAG AA on every ground (dark: $isDark)', ({ colors, tiers }) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
  expect(Object.values(tiers).filter(ground => contrast(colors.white, ground) < 4.5)).toEqual([]);
});
