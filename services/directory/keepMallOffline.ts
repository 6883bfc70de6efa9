import { eventsApi } from '../../domain/api/events';
import { mallsApi } from '../../domain/api/malls';
import { systemApi } from '../../domain/api/system';
import { MINUTE_MS } from '../../domain/common/time';
import type { Mall } from '../../domain/malls/mall';
import { bundledPlan } from '../../domain/plan/demoPlans';
import { mediaUrl } from '../api/baseUrl';
import { prefetch } from '../cache/resources';
import { isImageKept, keepImage } from '../media/imageCache';

const FRESH_FOR_MS = 10 * MINUTE_MS;
/** Few enough to leave a weak connection to what the member is doing. */
const LOGOS_AT_ONCE = 4;

async function keepPlan(mall: Mall): Promise<void> {
  if (!mall.hasPlan || bundledPlan(mall)) return;
  const params = { id: mall.id };
  await prefetch(mallsApi.plan, { params }, FRESH_FOR_MS);
  for (const floor of Object.keys(mall.planImageKeys)) await prefetch(mallsApi.drawing, { params, query: { floor } }, FRESH_FOR_MS);
}

/** Stores what a visitor needs without a signal. Whatever fails is tried again on the next call. */
export async function keepMallOffline(mall: Mall): Promise<void> {
  const query = { mallId: mall.id };
  const [tenants] = await Promise.all([
    prefetch(mallsApi.tenants, { query }, FRESH_FOR_MS),
    prefetch(eventsApi.list, { query }, FRESH_FOR_MS),
    prefetch(systemApi.programme, {}, FRESH_FOR_MS),
    keepPlan(mall),
  ]);
  const missing = (tenants?.items ?? []).flatMap(({ logoKey }) => (logoKey ? [mediaUrl(logoKey)] : [])).filter(url => !isImageKept(url));
  while (missing.length > 0) await Promise.allSettled(missing.splice(0, LOGOS_AT_ONCE).map(keepImage));
}
