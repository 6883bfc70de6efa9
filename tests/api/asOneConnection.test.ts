import { sql } from 'drizzle-orm';
import { runIdempotently } from '../../server/platform/idempotency/runIdempotently';
import { setUpServer } from './testServer';

(process.env.TEST_DATABASE_URL ? describe : describe.skip)('on PostgreSQL', () => {
  const server = setUpServer();

  test("a query beside the server's own transaction fails, as it would hang the embedded database", async () => {
    const { ctx } = server;
    const request = { memberId: (await server.addMember()).id, key: 'beside', request: [] };
    const beside = runIdempotently(ctx, request, () => ctx.db.execute(sql`select 1`));
    await expect(beside).rejects.toMatchObject({ cause: { message: expect.stringContaining('use only that transaction') } });
  });
});
