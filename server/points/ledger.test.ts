import { randomUUID } from 'node:crypto';
import { setUpServer } from '../../tests/api/testServer';
import { earnPoints, reverseEarning, spendPoints } from './ledger';

const server = setUpServer();

test('a reversal takes what the balance holds and records the shortfall', async () => {
  const { ctx } = server;
  const { id: memberId } = await server.addMember();
  const receiptId = randomUUID();
  await earnPoints(ctx.db, ctx, { memberId, receiptId, points: 23 });
  await spendPoints(ctx.db, ctx, { memberId, points: 20, refId: randomUUID(), refType: 'voucher', title: 'Coffee' });
  const reversed = await reverseEarning(ctx.db, ctx, { memberId, receiptId, reason: 'Refunded' });
  expect(reversed).toMatchObject({ balance: 0, pointsEarned12m: 0, txn: { points: -3, shortfall: 20 } });
});
