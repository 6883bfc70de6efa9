import { type KnownTenant, type Prefill, SURE_CONFIDENCE } from '../domain/claims/reading';
import { compact, distanceWithin } from './fields/spelling';
import { findTenant } from './fields/tenantNames';

const MISTAKES_PER_LETTER = 0.12;

export interface NamedMall {
  id: string;
  name: string;
}

export interface OtherMall {
  mall: NamedMall;
  /** Null when the paper shows only the mall's name. */
  tenantName: string | null;
}

/**
 * The group's other mall that a receipt is from, by the mall's name or a tenant's. Nothing is asked of `tenantsOf`
 * for a paper that is plainly from here.
 */
export async function findOtherMall(
  { tenantId, shopTexts = [] }: Prefill,
  hereId: string,
  malls: NamedMall[],
  tenantsOf: (mallId: string) => Promise<KnownTenant[]>
): Promise<OtherMall | null> {
  const texts = shopTexts.map(text => ({ ...text, lines: [] }));
  const shows = (name: string) => texts.some(({ runOn }) => distanceWithin(runOn, name) <= MISTAKES_PER_LETTER * name.length);
  const named = malls.filter(({ name }) => shows(compact(name)));
  const isSureOfTenant = (tenantId?.confidence ?? 0) >= SURE_CONFIDENCE;
  if (texts.length === 0 || named.some(({ id }) => id === hereId) || (isSureOfTenant && named.length === 0)) return null;

  const suspects = (named.length > 0 ? named : malls).filter(({ id }) => id !== hereId);
  const searched = await Promise.all(
    suspects.map(async (mall): Promise<OtherMall> => {
      const tenants = await tenantsOf(mall.id);
      const found = findTenant(texts, tenants);
      const tenant = found && found.confidence >= SURE_CONFIDENCE ? tenants.find(({ id }) => id === found.value) : undefined;
      return { mall, tenantName: tenant?.name ?? null };
    })
  );
  // A mall's name alone may be an advert, so it counts only where no tenant of this mall was found.
  const isNameEnough = !tenantId && named.length === 1;
  const [only, second] = searched.filter(({ tenantName }) => tenantName !== null || isNameEnough);
  return only && !second ? only : null;
}
