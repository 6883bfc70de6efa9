import fc from 'fast-check';
import { BRAND } from './brand';
import { brandProblems } from './brandProblems';
import { contrast } from './contrast';
import { paletteOf } from './palette';

const withColor = (scheme: 'light' | 'dark', change: object) => ({
  ...BRAND,
  colors: { ...BRAND.colors, [scheme]: { ...BRAND.colors[scheme], ...change } },
});

test('the brand that ships is accepted', () => expect(brandProblems(BRAND)).toEqual([]));

test("contrast is WCAG's", () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
  expect(contrast('#FF0000', '#FFFFFF')).toBeCloseTo(4);
});

test.each([
  ['light', { link: '#FFD600' }, 'colors.light.link has a contrast of 1.1 against #EAEAEA, and needs 4.5. Choose a darker colour.'],
  ['light', { tint: '#90A4AE' }, expect.stringMatching(/^colors\.light\.tint .* lighter/)],
  ['light', { primary: '#FFD600' }, expect.stringMatching(/^colors\.light\.primary .* needs 3\. Choose a darker/)],
  ['dark', { primary: '#1A237E' }, expect.stringMatching(/^colors\.dark\.primary .* lighter/)],
  ['dark', { tint: '#607D8B' }, expect.stringMatching(/^colors\.dark\.tint .* darker/)],
  ['dark', { accent: 'orange' }, 'colors.dark.accent must be a colour like #1976D2.'],
] as const)('in the %s theme, %j is refused', (scheme, change, problem) => {
  expect(brandProblems(withColor(scheme, change))).toContainEqual(problem);
});

test('text on a button or badge is readable, whatever its colour', () => {
  const anyColor = fc.integer({ min: 0, max: 0xffffff }).map(value => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(anyColor, anyColor, (primary, accent) => {
      const { onPrimary, onAccent } = paletteOf(withColor('light', { primary, accent }).colors, 'light');
      return Math.min(contrast(onPrimary, primary), contrast(onAccent, accent)) >= 4.5;
    })
  );
});

test.each([
  { name: '' },
  { name: 'Two\nlines' },
  { name: '{{count}}' },
  { company: undefined },
  { linkScheme: 'https' },
  { appId: 'rewards' },
  { appleTeamId: 'abc' },
  { androidCertificates: ['AB:CD'] },
  { logo: { ...BRAND.logo, icon: '../icon.png' } },
  { colours: {} },
])('%j is refused by its name', change => {
  expect(brandProblems({ ...BRAND, ...change })).toEqual([expect.stringContaining(Object.keys(change)[0]!)]);
});
