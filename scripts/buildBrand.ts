// Puts the brand on the built web app: its page, manifest and icons. Its scripts hold none of it.
import { readFileSync, writeFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import { LOGO_PATH } from '../domain/api/webApp';
import { BRAND } from '../domain/brand/brand';
import { paletteOf } from '../domain/brand/palette';
import { readBrand } from './readBrand';
import { writeServed } from './writeServed';

const WEB = 'dist/web';
const SIDE_OF = { '/favicon.png': 96, [LOGO_PATH]: 192, '/icon-512.png': 512 };

const { name, colors, logo } = readBrand();
const { page } = paletteOf(colors, 'light');

const title = `<title data-brand="${escapeHtml(JSON.stringify(BRAND))}">${escapeHtml(name)}</title>`;
writeServed(
  `${WEB}/index.html`,
  readFileSync(`${WEB}/index.html`, 'utf8').replace(/<title.*<\/title>/, () => title)
);

const iconAt = (src: keyof typeof SIDE_OF) => ({ src, sizes: `${SIDE_OF[src]}x${SIDE_OF[src]}`, type: 'image/png' });
const manifest = {
  id: '/',
  name,
  short_name: name,
  start_url: '/',
  scope: '/',
  display: 'standalone',
  background_color: page,
  theme_color: page,
  icons: [iconAt(LOGO_PATH), iconAt('/icon-512.png'), { ...iconAt('/icon-512.png'), purpose: 'maskable' }],
};
writeFileSync(`${WEB}/manifest.webmanifest`, JSON.stringify(manifest));

for (const [path, side] of Object.entries(SIDE_OF)) {
  const { background } = logo;
  const icon = sharp(logo.icon).flatten({ background }).resize(side, side, { fit: 'contain', background });
  void icon.png({ palette: true }).toFile(WEB + path);
}
