import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import type { Brand } from '../../domain/brand/brandSchema';
import { packagePath } from '../../server/platform/paths';
import { scratchFolder } from './program';

/** Its name needs escaping in a page, a script and a mail header alike. */
export const OTHER_BRAND: Brand = {
  name: 'Kenanga "K&K" <Club>',
  company: 'PT Taman_Kenanga *Raya*',
  support: { email: 'halo@kenanga.example', phone: '+62 21 555 0100' },
  colors: {
    light: { primary: '#B3124F', accent: '#00695C', link: '#A01047', tint: '#FCE9F0' },
    dark: { primary: '#F48FB1', accent: '#80CBC4', link: '#F8A5C0', tint: '#3A1624' },
  },
  logo: { icon: 'kenanga.png', mark: 'kenanga.png', background: '#FCE9F0' },
  linkScheme: 'kenanga',
  appId: 'example.kenanga.club',
  appleTeamId: 'ABCDE12345',
  androidCertificates: [Array(32).fill('4F').join(':')],
};

export const LOGO_RGB = [0, 128, 0];

/** A part of the checkout in a scratch folder, where nothing is changed but the brand. */
export class RebrandedProject {
  private readonly folder = scratchFolder();
  readonly remove = this.folder.remove;

  pathOf = (path: string) => join(this.folder.path, path);

  async fill({ copied, linked = [] }: { copied: string[]; linked?: string[] }): Promise<void> {
    for (const path of ['package.json', ...copied]) cpSync(packagePath(path), this.pathOf(path), { recursive: true });
    for (const path of ['node_modules', ...linked]) symlinkSync(packagePath(path), this.pathOf(path));
    mkdirSync(this.pathOf('brand'), { recursive: true });
    this.setBrand(OTHER_BRAND);
    const square = sharp({ create: { width: 256, height: 256, channels: 3, background: `rgb(${LOGO_RGB.join()})` } });
    await square.toFile(this.pathOf(`brand/${OTHER_BRAND.logo.icon}`));
  }

  setBrand(brand: Brand): void {
    writeFileSync(this.pathOf('brand/brand.json'), JSON.stringify(brand));
  }

  runNode(args: string[], env: Record<string, string> = {}) {
    return promisify(execFile)(process.execPath, args, { cwd: this.folder.path, env: { ...process.env, ...env } });
  }
}
