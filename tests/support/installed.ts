import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const onPath = (names: string[]) =>
  String(process.env.PATH)
    .split(delimiter)
    .flatMap(folder => names.map(name => join(folder, name)));

export const findChromium = () => process.env.CHROMIUM_PATH ?? onPath(['chromium', 'chromium-browser', 'google-chrome']).find(existsSync);

/** The folder with PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres(): string | undefined {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).sort((a, b) => Number(b) - Number(a)) : [];
  const initdb = [...versions.map(version => join(debian, version, 'bin/initdb')), ...onPath(['initdb'])].find(existsSync);
  return process.env.POSTGRES_BIN ?? (initdb && dirname(initdb));
}
