import { z } from 'zod';

const shaped = (pattern: RegExp, shape: string) => z.string({ error: `must be ${shape}` }).regex(pattern, { error: `must be ${shape}` });

const color = shaped(/^#[\dA-F]{6}$/i, 'a colour like #1976D2');
const picture = shaped(/^[\w.-]+\.png$/, 'the name of a PNG file in the same folder');
const schemeColors = z.strictObject({ primary: color, accent: color, link: color, tint: color });

/** `brand/brand.json`, which docs/brand.md explains. */
export const brandSchema = z.strictObject({
  // The stores allow 30 characters. i18next would take braces and `$t(` for its own.
  name: shaped(/^\S[^\p{C}]{0,29}$/u, 'one line of up to 30 characters').regex(/^[^{}$]*$/, { error: 'must hold no $, { or }' }),
  company: shaped(/^\S[^\p{C}]{0,99}$/u, 'one line of up to 100 characters'),
  support: z.strictObject({
    email: z.email({ error: 'must be an e-mail address' }),
    phone: shaped(/^\+?[\d ()-]{5,25}$/, 'a phone number, or null').nullable(),
  }),
  colors: z.strictObject({ light: schemeColors, dark: schemeColors }),
  logo: z.strictObject({ icon: picture, mark: picture, background: color }),
  linkScheme: shaped(/^(?!https?$)[a-z][a-z\d]{2,39}$/, 'a word of your own in small letters and digits'),
  appId: shaped(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/, 'like com.example.rewards, in small letters and digits'),
  appleTeamId: shaped(/^[A-Z\d]{10}$/, 'ten capitals or digits, or null').nullable(),
  androidCertificates: z.array(shaped(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'a SHA-256 fingerprint: 32 pairs like 4F, between colons')),
});

export type Brand = z.infer<typeof brandSchema>;
export type BrandColors = Brand['colors'];
