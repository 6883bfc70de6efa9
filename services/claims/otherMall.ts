import { mallsApi } from '../../domain/api/malls';
import type { Prefill } from '../../domain/claims/reading';
import { HOUR_MS } from '../../domain/common/time';
import { findOtherMall, type NamedMall } from '../../reader/otherMall';
import { prefetch } from '../cache/resources';

const tenantsOf = async (mallId: string) => (await prefetch(mallsApi.tenants, { query: { mallId } }, HOUR_MS))?.items ?? [];

/** Offline, it knows the malls' names and the tenants of those that were opened before. */
export const otherMallOf = (prefill: Prefill, hereId: string, malls: NamedMall[]) => findOtherMall(prefill, hereId, malls, tenantsOf);
