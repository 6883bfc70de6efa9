import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { tillsApi } from '../../../domain/api/tills';
import type { Transcript } from '../../../domain/claims/till';
import type { SpecimenFields } from '../../../domain/claims/tillTeaching';
import type { Caller } from '../../platform/access/Caller';
import { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { MediaAudience } from '../../platform/host/Feature';
import type { JsonCall } from '../../platform/http/Router';
import { newMediaKey, reencodeImage } from '../../platform/media/images';
import { refusal } from '../../platform/refusals/Refusal';
import { learnFrom, storeVouched } from './examples';
import { readExampleJob } from './readExample';
import { tillExamples } from './tables';
import { requireTenant, tenantOfExample } from './tenantTills';

type Paper = SpecimenFields & { tenantId: string };

const newSpecimen = (paper: Paper) => ({ ...paper, id: randomUUID(), memberId: null, imageKey: newMediaKey('specimen') });

/** A job reads it, since the node that takes the upload may have no reader. */
export async function addSpecimen(ctx: Context, { caller, params, body, image, transact }: JsonCall<typeof tillsApi.addSpecimen>) {
  const tenant = await requireTenant(ctx.db, caller, params.id);
  const photo = await reencodeImage(image, caller.id);
  const answer = await transact(async tx => {
    const specimen = newSpecimen({ ...body, tenantId: tenant.id });
    if (!(await storeVouched(tx, ctx, specimen, { queuedAt: ctx.now() }))) throw refusal(409, 'already_an_example');
    await ctx.jobs.enqueue(tx, readExampleJob, { exampleId: specimen.id });
    await audit(tx, { staffId: caller.id, action: 'till.specimen', targetId: tenant.id, mallIds: [tenant.mallId], at: ctx.now() });
    await ctx.media.put(specimen.imageKey, photo);
    return { ...specimen, problem: null };
  });
  ctx.jobs.wake(readExampleJob);
  return answer;
}

/** For a specimen whose text is at hand, as that of a drawn one is. */
export async function learnSpecimen(ctx: Context, paper: Paper, photo: Buffer, transcript: Transcript) {
  const specimen = newSpecimen(paper);
  await ctx.media.put(specimen.imageKey, photo);
  await ctx.db.transaction(tx => learnFrom(tx, ctx, specimen, transcript));
  return specimen;
}

export async function specimenAudience(ctx: Context, key: string, caller: Caller | null): Promise<MediaAudience> {
  const staff = caller && Staff.holding('claims.review', caller);
  if (!staff) return null;
  const [tenant] = await tenantOfExample(ctx.db, eq(tillExamples.imageKey, key));
  return tenant && staff.reaches(tenant) ? 'private' : null;
}
