import { done } from '../../../domain/api/schemas';
import { teamApi } from '../../../domain/api/team';
import { grantSchema, roleChoiceSchema } from '../../../domain/members/grant';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { refuseIfStale } from '../../platform/refusals/stale';
import { contactFrom } from '../members/contact';
import { findOrRegister } from '../members/register';
import { grants } from '../members/tables';
import { listTeam, removeGrant, requireFreeSeat, setGrant, takeGrant } from './grants';

export const teamFeature: Feature = {
  routes(router, ctx) {
    router.handle(teamApi.list, async ({ caller }) => wholeList(await listTeam(ctx.db, caller.reachedIn(grants.mallId))));
    router.handle(teamApi.grant, ({ caller, body, transact }) =>
      transact(async tx => {
        const member = await findOrRegister({ ...ctx, db: tx }, contactFrom(body), caller.language);
        const seat = { memberId: member.id, mallId: body.mallId };
        if (body.onlyIfNew) await requireFreeSeat(tx, seat);
        return setGrant(tx, ctx, caller, seat, body);
      })
    );
    router.handle(teamApi.change, ({ caller, params, body, transact }) =>
      transact(async tx => {
        const grant = await takeGrant(tx, caller, params.id);
        refuseIfStale(grantSchema.parse(grant), roleChoiceSchema.keyof().options, body);
        return setGrant(tx, ctx, caller, grant, { ...grant, ...body });
      })
    );
    router.handle(teamApi.revoke, ({ caller, params, transact }) =>
      transact(async tx => removeGrant(tx, ctx, caller, await takeGrant(tx, caller, params.id)).then(done))
    );
  },
};
