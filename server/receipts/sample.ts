import { randomInt } from 'node:crypto';
import type { Context } from '../context';
import { drawSampleReceipt } from '../demo/drawReceipt';
import { notFound } from '../http/Refusal';
import { listTenants, requireMall } from '../malls/queries';

export async function sampleReceipt(ctx: Context, mallId?: string) {
  const tenants = ctx.programme.isDemo ? await listTenants(ctx.db, mallId) : [];
  const tenant = tenants[randomInt(tenants.length || 1)];
  if (!tenant) throw notFound();
  const { photo, fields } = await drawSampleReceipt(tenant, await requireMall(ctx.db, tenant.mallId), ctx.now());
  return { ...fields, amountIdr: fields.totalIdr, jpegBase64: photo.toString('base64') };
}
