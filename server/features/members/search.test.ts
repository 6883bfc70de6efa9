import { sql } from 'drizzle-orm';
import { WIB_MALL } from '../../../tests/api/fixtures';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { setUpServer } from '../../../tests/api/testServer';
import { rowsOf } from '../../platform/database/Database';
import { hasText, searchMembers } from './search';
import { members } from './tables';

const server = setUpServer();
const namesFor = async (typed: string) => (await searchMembers(server.ctx.db, typed, 30)).map(({ name }) => name);

beforeAll(async () => {
  await server.ctx.db.execute(sql`insert into members (name, created_at) select 'Ani Sari ' || n, now() from generate_series(1, 700) n`);
  await server.addMember({ name: 'Sari' });
  await server.addMember({ name: "Ma'ruf Hidayatullah", email: 'pak_guru@example.org', phone: '+6281255500011' });
  await server.addMember({ name: 'José 陈伟明' });
  await server.addMember({ name: 'Hidayat', deletionRequestedAt: server.now });
});

test.each(['DAYAT', 'tullah ma', "a'r", 'uf', 'guru hidayat', 'k_g', 'PAK_GURU@example.org', '0812-5550-0011'])(
  '%s finds the one member',
  async typed => {
    expect(await namesFor(typed)).toEqual(["Ma'ruf Hidayatullah"]);
  }
);

test('any script is found, and a wildcard is a plain character', async () => {
  expect(await Promise.all(['josé', '陈伟明', '伟明', 'a%i', 'a_i'].map(namesFor))).toEqual([...Array(3).fill(['José 陈伟明']), [], []]);
});

test('among more matches than a search reads, the exact name comes first, and every claim is still found', async () => {
  const names = await namesFor('sari');
  expect([names[0], names.length]).toEqual(['Sari', 30]);
  const id = await pointsDesk(server.ctx, (await server.addMember({ name: 'Zahra Sari' })).id).earn(9);
  const staff = await server.addStaff(WIB_MALL);
  expect((await staff.get('/staff/receipts/decided?q=sari')).body.items).toMatchObject([{ id }]);
});

test('the trigram index can serve a part of a name', async () => {
  const plan = await server.ctx.db.transaction(async tx => {
    await tx.execute(sql`set local enable_seqscan = off`);
    return rowsOf(tx, sql`explain select from ${members} where ${hasText('dayat')}`);
  });
  expect(JSON.stringify(plan)).toContain('members_by_trigram');
});
