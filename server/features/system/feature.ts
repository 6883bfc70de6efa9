import { systemApi } from '../../../domain/api/system';
import type { Context } from '../../platform/context/Context';
import type { Router } from '../../platform/http/Router';
import { Refusal } from '../../platform/refusals/Refusal';

function databaseDown(cause: unknown): never {
  throw Object.assign(new Refusal(503, 'database_down', { en: 'the database does not answer', id: 'basis data tidak merespons' }), {
    cause,
  });
}

const jobsStalled = () =>
  new Refusal(503, 'jobs_stalled', {
    en: 'receipts or other jobs are waiting and no worker is finishing them',
    id: 'struk atau tugas lain menunggu dan tidak ada pekerja yang menyelesaikannya',
  });

export function addSystemRoutes(router: Router, ctx: Context): void {
  router.handle(systemApi.programme, async () => ctx.programme);
  router.handle(systemApi.health, async () => {
    if (await ctx.jobs.isStalled().catch(databaseDown)) throw jobsStalled();
    return { ok: true as const };
  });
}
