import AsyncStorage from '@react-native-async-storage/async-storage';
import { log } from '../utils/log';
import { jsonStorage } from './jsonStorage';

const PREFIX = 'cache/';
const INDEX = 'cache-index';
// Android allows about 2 MB a row and 6 MB in all, and the upload queue needs its share.
export const MAX_ROW_CHARS = 600_000;
export const MAX_TOTAL_CHARS = 2_400_000;
const MAX_ROWS = 200;

export interface CacheRow {
  data: unknown;
  updatedAt: number;
}

/** Keys and sizes, the latest written first. */
type Index = [key: string, chars: number][];

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run in order, so that a wipe also removes what was being written. A cache that can't be written is no failure. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change).catch(error => log.warn('The cache could not be changed', error));
  lastChange = done;
  return done;
}

const readIndex = async () => (await jsonStorage.read<Index>(INDEX)) ?? [];

export const cacheRows = {
  read: (key: string) => lastChange.then(() => jsonStorage.read<CacheRow>(PREFIX + key)),

  write: (key: string, row: CacheRow) =>
    inTurn(async () => {
      const text = JSON.stringify(row);
      if (text.length > MAX_ROW_CHARS) return AsyncStorage.removeItem(PREFIX + key);
      const index: Index = [[key, text.length], ...(await readIndex()).filter(([other]) => other !== key)];
      let total = 0;
      const kept = index.filter(([, chars], position) => (total += chars) <= MAX_TOTAL_CHARS && position < MAX_ROWS);
      for (const [evicted] of index.slice(kept.length)) await AsyncStorage.removeItem(PREFIX + evicted);
      await jsonStorage.write(INDEX, kept);
      await AsyncStorage.setItem(PREFIX + key, text);
    }),

  remove: (matches: (key: string) => boolean) =>
    inTurn(async () => {
      const rows = (await jsonStorage.keysUnder(PREFIX)).filter(row => matches(row.slice(PREFIX.length)));
      for (const row of rows) await AsyncStorage.removeItem(row);
      await jsonStorage.write(
        INDEX,
        (await readIndex()).filter(([key]) => !matches(key))
      );
    }),
};
