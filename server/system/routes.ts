import { sql } from 'drizzle-orm';
import { systemApi } from '../../domain/api/system';
import type { Context } from '../context';
import type { Router } from '../http/Router';

export function addSystemRoutes(router: Router, ctx: Context): void {
  router.handle(systemApi.programme, async () => ctx.programme);
  router.handle(systemApi.health, async () => {
    await ctx.db.execute(sql`select 1`);
    return { ok: true as const };
  });
}
