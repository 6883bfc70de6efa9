import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { postAdjustment } from '../../server/features/points/ledger';
import { exportDraw } from '../../server/features/rewards/exportDraw';
import type { Client } from './client';
import { WIB_MALL } from './fixtures';
import { PROMO } from './promoFixtures';
import type { TestServer } from './testServer';

const { mallIds, startsAt, endsAt } = PROMO;
export const REWARD = { mallIds, kind: 'gift', title: 'Tote bag', costPoints: 300, stock: 10, startsAt, endsAt };

export async function addReward(staff: Client, fields: object = {}) {
  const answer = await staff.post('/staff/rewards', { ...REWARD, ...fields });
  expect(answer).toMatchObject({ status: 200 });
  return answer.body;
}

export const redeem = (member: Client, reward: { id: string }, key?: string) =>
  member.post(`/rewards/${reward.id}/redeem`, undefined, key ? { 'idempotency-key': key } : {});

export const give = (server: TestServer, { id: memberId }: { id: string }, points: number) =>
  server.ctx.db.transaction(tx => postAdjustment(tx, server.ctx, { memberId, mallId: WIB_MALL, points, reason: 'Welcome' }));

export async function memberWith(server: TestServer, points: number, fields?: Parameters<TestServer['addMember']>[0]) {
  const member = await server.addMember(fields);
  await give(server, member, points);
  return member;
}

export async function exportedEntries(server: TestServer, drawId: string): Promise<Record<string, string>[]> {
  const output = new PassThrough();
  const [csv] = await Promise.all([text(output), exportDraw(server.ctx, drawId, output).finally(() => output.end())]);
  return parse(csv, { columns: true });
}
