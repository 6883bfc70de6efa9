import { isDeepStrictEqual } from 'node:util';
import { spellingKey } from '../../../domain/common/search';
import { createNamesakeFinder } from '../../../domain/malls/aliases';
import { MAX_ALIASES, MAX_TENANTS_PER_MALL, type TenantFields } from '../../../domain/malls/tenant';
import type { MapNode } from '../../../domain/plan/floorPlan';
import type { Site } from '../../../domain/plan/locator';
import { createPlacer } from '../../../domain/plan/placement';
import type { TenantRow } from '../../features/malls/tables';
import { matchTenants, outletKey, type SameName } from './matchTenants';
import { quoted, refuse, RowNotes } from './problems';
import type { TenantLine } from './tenantFile';

export interface TenantChange {
  line: TenantLine;
  before?: TenantRow;
  fields: TenantFields;
  hasMoved: boolean;
  /** Of a stored tenant, the fields that get another value. */
  changed: string[];
  /** The names in its unit that the floor's plan lacks. */
  unknown: string[];
}

export const siteText = ({ floor, unit }: Site) => `${unit} on floor ${floor}`;

/** An empty cell keeps what is stored, and aliases add up, since staff teach them while they review receipts. */
function merge(line: TenantLine, before: TenantRow | undefined, hasMoved: boolean): TenantFields {
  const { name, category, floor, unit } = line;
  const stored = before?.aliases ?? [];
  const known = new Set(stored.map(spellingKey));
  const added = (line.aliases ?? []).filter(alias => !known.has(spellingKey(alias)) && known.add(spellingKey(alias)));
  return {
    name,
    category,
    floor,
    unit,
    description: line.description ?? before?.description ?? '',
    mapNodeId: hasMoved ? null : (before?.mapNodeId ?? null),
    hours: line.hours ?? before?.hours ?? {},
    logoKey: line.logo?.key ?? before?.logoKey ?? null,
    aliases: [...stored, ...added],
    outletText: line.outletText ?? before?.outletText ?? null,
  };
}

function unclearCause({ name }: TenantLine, candidates: TenantRow[], sameName?: SameName): string {
  const remedy =
    candidates.length > 1 || sameName
      ? 'If one has moved, change its unit in Staff › Tenants first'
      : 'If it has moved, add --same-name moved';
  const sites = candidates.slice(0, 5).map(siteText).join(' and in ');
  return `${quoted(name)} is already in ${sites}. ${remedy}. For another outlet, add --same-name outlet, or list every outlet in the file`;
}

/** What each line does to the mall's tenants, or a refusal that names every conflict. */
export function planTenants(lines: TenantLine[], stored: TenantRow[], nodes: MapNode[], sameName?: SameName): TenantChange[] {
  const problems = new RowNotes();
  const { matches, unclear } = matchTenants(lines, stored, sameName);
  for (const [line, candidates] of unclear) problems.add(line.row, unclearCause(line, candidates, sameName));
  if (stored.length + lines.length - matches.size - unclear.size > MAX_TENANTS_PER_MALL)
    refuse([`The mall may have ${MAX_TENANTS_PER_MALL} tenants.`]);

  const drafts = lines.map(line => {
    const before = matches.get(line);
    const hasMoved = before !== undefined && outletKey(before) !== outletKey(line);
    return { line, before, hasMoved, fields: merge(line, before, hasMoved) };
  });
  const inFile = new Set([...matches.values(), ...[...new Set(unclear.values())].flat()]);
  const listed = stored.filter(({ archivedAt }) => !archivedAt);
  const rowOf = new Map(drafts.flatMap(({ before, fields, line }) => (before?.archivedAt ? [] : [[fields, line.row]])));
  const place = createPlacer<TenantFields>(nodes, [...listed.filter(tenant => !inFile.has(tenant)), ...rowOf.keys()]);
  const findNamesake = createNamesakeFinder([...listed, ...lines]);

  const changes = drafts.map(({ line, before, hasMoved, fields: draft }) => {
    const { mapNodeId, unknown, taken } = place(draft, before);
    for (const { unit, occupant } of taken) {
      const row = rowOf.get(occupant);
      const whose = row ? `, in row ${row}` : '. Give that tenant its new unit in the file, or archive or rename it in Staff › Tenants';
      problems.add(line.row, `unit ${unit} is taken by ${quoted(occupant.name)}${whose}`);
    }
    if (draft.aliases.length > MAX_ALIASES) problems.add(line.row, `with the stored ones it has more than ${MAX_ALIASES} aliases`);
    for (const alias of draft.aliases.slice(before?.aliases.length)) {
      const namesake = findNamesake(line.name, alias);
      if (namesake) problems.add(line.row, `its alias ${quoted(alias)} is the name of another tenant, ${quoted(namesake)}`);
    }
    const fields = { ...draft, mapNodeId };
    const names = Object.keys(fields) as (keyof TenantFields)[];
    const changed = before ? names.filter(name => !isDeepStrictEqual(before[name], fields[name])) : [];
    return { line, before, fields, hasMoved, changed, unknown };
  });
  problems.refuseIfAny();
  return changes;
}
