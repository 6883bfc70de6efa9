import { oversightApi } from '../../../domain/api/oversight';
import { done } from '../../../domain/api/schemas';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { reinstate, suspend } from './suspend';
import { reverseUnseen, unseenClaims } from './unseen';
import { recordLook, worthALook } from './worthALook';

/** What staff do about a person, where `review` deals with one claim. */
export const oversightFeature: Feature = {
  routes(router, ctx) {
    router.handle(oversightApi.worthALook, async ({ caller }) => wholeList(await worthALook(ctx, caller)));
    router.handle(oversightApi.unseen, call => unseenClaims(ctx, call));
    router.handle(oversightApi.reverseUnseen, ({ caller, params, body, transact }) =>
      transact(tx => reverseUnseen(tx, ctx, caller, params.id, body))
    );
    router.handle(oversightApi.dismiss, ({ caller, params, transact }) =>
      transact(tx => recordLook(tx, ctx, caller, params.id).then(done))
    );
    router.handle(oversightApi.suspend, ({ caller, params, body, transact }) =>
      transact(tx => suspend(tx, ctx, caller, params.id, body.reason).then(done))
    );
    router.handle(oversightApi.reinstate, ({ caller, params, body, transact }) =>
      transact(tx => reinstate(tx, ctx, caller, params.id, body?.reason).then(done))
    );
  },
};
