import type { HistoryEntry } from '../../domain/points/history';
import { TXN_TYPES } from '../../domain/points/points';
import { setUpServer } from '../../tests/api/testServer';
import { DEMO_MEMBER } from './accounts';

const server = setUpServer({ isDemo: true });

test('the demo member has a Gold year with every kind of row, and the ledger is in order', async () => {
  const member = await server.clientFor(DEMO_MEMBER.id);
  expect((await member.get('/me/points')).body).toMatchObject({ tier: 'gold', expiringSoon: { points: 133 } });
  const entries: HistoryEntry[] = (await member.get('/me/history?limit=100')).body.items;
  expect(new Set(entries.map(entry => entry.type))).toEqual(new Set(TXN_TYPES));
  expect(new Set(entries.flatMap(entry => entry.mallId ?? [])).size).toBe(2);
  const vouchers = entries.filter(entry => entry.refType === 'voucher').map(entry => member.get(`/me/vouchers/${entry.refId}`));
  expect((await Promise.all(vouchers)).map(({ body }) => body.status)).toEqual(['active', 'used', 'used', 'used']);
  expect(await server.verify()).toEqual([]);
});
