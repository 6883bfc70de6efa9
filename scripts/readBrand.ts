import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { BRAND } from '../domain/brand/brand';
import { brandProblems } from '../domain/brand/brandProblems';
import type { Brand } from '../domain/brand/brandSchema';

function refuseBrand(problems: string[]): void {
  if (problems.length === 0) return;
  process.stderr.write(`brand/brand.json can't be used:\n${problems.map(problem => `  ${problem}\n`).join('')}`);
  process.exit(1);
}

/** The brand, with whole paths for its pictures. One that can't be used ends the build. */
export function readBrand(): Brand {
  refuseBrand(brandProblems(BRAND));
  const pathOf = (file: string) => join(__dirname, '../brand', file);
  const { icon, mark } = BRAND.logo;
  refuseBrand([icon, mark].filter(file => !existsSync(pathOf(file))).map(file => `There is no brand/${file}.`));
  return { ...BRAND, logo: { ...BRAND.logo, icon: pathOf(icon), mark: pathOf(mark) } };
}
