import { vouchersApi } from '../../../domain/api/vouchers';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { checkVoucher, redeemVoucher } from './redeem';
import { enqueueReminders, hasReminders, relistReminders, remindJob } from './reminders';
import { createTemplate, listTemplates, updateTemplate, verifyIssuedCounts } from './templates';
import { usesAt } from './uses';
import { getVoucher, listVouchers, voidVouchers } from './wallet';

export const vouchersFeature: Feature = {
  routes(router, ctx) {
    router.handle(vouchersApi.mine, ({ caller, query }) => listVouchers(ctx, caller.id, query));
    router.handle(vouchersApi.get, ({ caller, params }) => getVoucher(ctx, caller.id, params.id));
    router.handle(vouchersApi.redeem, ({ caller, body, transact }) => transact(tx => redeemVoucher(tx, ctx, caller, body)));
    router.handle(vouchersApi.check, async ({ caller, body }) => (await checkVoucher(ctx.db, ctx, caller, body)).voucher);
    router.handle(vouchersApi.uses, ({ caller, query }) => usesAt(ctx.db, caller, query));
    router.handle(vouchersApi.templates, async ({ caller }) => wholeList(await listTemplates(ctx.db, caller)));
    router.handle(vouchersApi.createTemplate, ({ caller, body, transact }) => transact(tx => createTemplate(tx, ctx, caller, body)));
    router.handle(vouchersApi.updateTemplate, ({ caller, params, body, transact }) =>
      transact(tx => updateTemplate(tx, ctx, caller, params.id, body))
    );
  },
  jobs: [remindJob],
  sweeps: [{ hasWork: hasReminders, run: enqueueReminders }],
  rewind: relistReminders,
  async erase(tx, memberId) {
    await voidVouchers(tx, memberId);
    return [];
  },
  verify: verifyIssuedCounts,
};
