import type { KnownTill, TillProfile } from '../../domain/claims/till';
import { allRuns } from './runs';

/** Each tenant's tills, with what another tenant of the mall prints too marked as shared. */
export function tellApart(tills: { tenantId: string; profile: TillProfile }[]): Map<string, KnownTill[]> {
  const printers = new Map<number, Set<string>>();
  for (const { tenantId, profile } of tills) {
    for (const run of allRuns(profile.rows)) printers.set(run, (printers.get(run) ?? new Set()).add(tenantId));
  }
  const byTenant = new Map<string, KnownTill[]>();
  for (const { tenantId, profile } of tills) {
    const shared = allRuns(profile.rows).filter(run => printers.get(run)?.size !== 1);
    byTenant.set(tenantId, [...(byTenant.get(tenantId) ?? []), { ...profile, shared }]);
  }
  return byTenant;
}

export const ownRuns = ({ rows, shared }: KnownTill) => allRuns(rows).filter(run => !shared.includes(run));
