import { contrast } from '../domain/brand/contrast';
import { TONES } from '../domain/brand/palette';
import { darkTheme, lightTheme, type ColorName } from './theme';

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
