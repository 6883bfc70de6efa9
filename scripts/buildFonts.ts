// Writes dist/fonts/, which metro.config.js gives the web app in place of the packaged fonts. Its arguments are the app's folders.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';
import { filesUnder } from './filesUnder';

const FOLDER = 'dist/fonts';
const ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const TEXT_FONTS = ['400Regular', '600SemiBold', '700Bold'].map(
  weight => `node_modules/@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`
);

/** Every icon whose name is a word anywhere in the app's source. That is more than it draws, and needs no list to be kept. */
function namedIcons(folders: string[]): Record<string, number> {
  const sources = folders.flatMap(filesUnder).filter(file => /(?<!\.test)\.tsx?$/.test(file));
  const words = new Set(sources.flatMap(file => readFileSync(file, 'utf8').match(/[\w-]+/g) ?? []));
  const all = JSON.parse(readFileSync(`${ICONS}/glyphmaps/MaterialIcons.json`, 'utf8')) as Record<string, number>;
  return Object.fromEntries(Object.entries(all).filter(([name]) => words.has(name)));
}

async function writeFont(source: string, characters: string, options: object): Promise<void> {
  const font = await subsetFont(readFileSync(source), characters, { targetFormat: 'woff2', ...options });
  writeFileSync(join(FOLDER, `${basename(source, '.ttf')}.woff2`), font);
}

const icons = namedIcons(process.argv.slice(2));
mkdirSync(FOLDER, { recursive: true });
writeFileSync(join(FOLDER, 'MaterialIcons.json'), JSON.stringify(icons));
void Promise.all([
  // The closure would bring back every icon that a ligature spells.
  writeFont(`${ICONS}/Fonts/MaterialIcons.ttf`, String.fromCodePoint(...Object.values(icons)), { noLayoutClosure: true }),
  ...TEXT_FONTS.map(source => writeFont(source, '', { keepAllGlyphs: true })),
]);
