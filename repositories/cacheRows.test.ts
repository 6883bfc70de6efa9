import { cacheRows, MAX_ROW_CHARS, MAX_TOTAL_CHARS } from './cacheRows';

const row = (chars: number) => ({ data: 'x'.repeat(chars), updatedAt: 0 });

test('a row that grows too large is dropped, not kept out of date', async () => {
  await cacheRows.write('list', row(10));
  await cacheRows.write('list', row(MAX_ROW_CHARS));
  expect(await cacheRows.read('list')).toBeNull();
});

test('the oldest rows make room for new ones', async () => {
  const keys = ['a', 'b', 'c', 'd', 'e', 'f'];
  for (const key of keys) await cacheRows.write(key, row(MAX_TOTAL_CHARS / 5));
  const kept = await Promise.all(keys.map(async key => (await cacheRows.read(key)) !== null));
  expect(kept).toEqual([false, false, true, true, true, true]);
});
