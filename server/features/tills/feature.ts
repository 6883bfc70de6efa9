import { tillsApi } from '../../../domain/api/tills';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { detachExamples } from './examples';
import { tillHintsOf } from './mallTills';
import { readExampleJob } from './readExample';
import { addSpecimen, specimenAudience } from './specimens';
import { forgetTill, showTills } from './tenantTills';

export const tillsFeature: Feature = {
  routes(router, ctx) {
    router.handle(tillsApi.hints, async ({ params }) => wholeList(await tillHintsOf(ctx.db, params.id)));
    router.handle(tillsApi.ofTenant, ({ caller, params }) => showTills(ctx.db, caller, params.id));
    router.handle(tillsApi.addSpecimen, call => addSpecimen(ctx, call));
    router.handle(tillsApi.forget, ({ caller, params, transact }) => transact(tx => forgetTill(tx, ctx, caller, params.id)));
  },
  jobs: [readExampleJob],
  media: { specimen: specimenAudience },
  erase: detachExamples,
};
