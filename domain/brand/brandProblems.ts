import { type BrandColors, brandSchema } from './brandSchema';
import { contrast } from './contrast';
import { type ColorName, paletteOf, type Scheme, SCHEMES, TONES } from './palette';

const TEXT_CONTRAST = 4.5;
const CONTROL_CONTRAST = 3;

const INKS: ColorName[] = ['text', 'textSecondary', ...TONES];
const GROUNDS: ColorName[] = ['page', 'surface', 'muted', ...TONES.map(tone => `${tone}Soft` as const)];

/** Each colour that a mall picks, and the palette's colours that it is seen against. */
const MEETINGS = [
  { field: 'link', against: GROUNDS, least: TEXT_CONTRAST },
  { field: 'tint', against: INKS, least: TEXT_CONTRAST },
  // It draws ticks, routes and the focus ring.
  { field: 'primary', against: ['page', 'surface'] satisfies ColorName[], least: CONTROL_CONTRAST },
] as const;

function unreadableIn(colors: BrandColors, scheme: Scheme): string[] {
  const palette = paletteOf(colors, scheme);
  return MEETINGS.flatMap(({ field, against, least }) => {
    const own = colors[scheme][field];
    const worst = against.map(name => palette[name]).reduce((a, b) => (contrast(own, a) <= contrast(own, b) ? a : b));
    const ratio = Math.floor(contrast(own, worst) * 10) / 10;
    const advice = (scheme === 'light') === (field === 'tint') ? 'lighter' : 'darker';
    if (ratio >= least) return [];
    return `colors.${scheme}.${field} has a contrast of ${ratio} against ${worst}, and needs ${least}. Choose a ${advice} colour.`;
  });
}

/** A sentence for each reason why no app can be built under this brand. */
export function brandProblems(given: unknown): string[] {
  const { data, error } = brandSchema.safeParse(given);
  if (error) return error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`.trim());
  return SCHEMES.flatMap(scheme => unreadableIn(data.colors, scheme));
}
