import type { KnownTill, ShopRow, TillProfile, TillRow } from '../../domain/claims/till';
import { runsOfRows } from './runs';

const PLENTY_OF_RUNS = 20;

export const isTelling = ({ kind }: ShopRow) => kind !== 'notice';

/** Each tenant's tills, with what another tenant of the mall prints too marked as shared. */
export function tellApart(tills: { tenantId: string; profile: TillProfile }[]): Map<string, KnownTill[]> {
  const printed = tills.map(till => ({ ...till, runs: [...runsOfRows(till.profile.rows)] }));
  const firstPrinter = new Map<number, string>();
  const sharedRuns = new Set<number>();
  for (const { tenantId, runs } of printed) {
    for (const run of runs) {
      if ((firstPrinter.get(run) ?? tenantId) === tenantId) firstPrinter.set(run, tenantId);
      else sharedRuns.add(run);
    }
  }
  const byTenant = new Map<string, KnownTill[]>();
  for (const { tenantId, profile } of printed) {
    const shared = [...runsOfRows(profile.rows.filter(isTelling))].filter(run => sharedRuns.has(run));
    byTenant.set(tenantId, [...(byTenant.get(tenantId) ?? []), { ...profile, shared }]);
  }
  return byTenant;
}

/** The runs of these rows that say whose till it is. */
export const ownRuns = ({ shared }: KnownTill, rows: ShopRow[]) =>
  [...runsOfRows(rows.filter(isTelling))].filter(run => !shared.includes(run));

/** The rows that a receipt is likeliest to show: the constant ones, where they say enough. */
export function surestRows(till: KnownTill): TillRow[] {
  const constant = till.rows.filter(({ isConstant }) => isConstant);
  return ownRuns(
    till,
    constant.filter(({ kind }) => kind !== 'name')
  ).length >= PLENTY_OF_RUNS
    ? constant
    : till.rows;
}
