import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { spellingKey } from '../../../domain/common/search';
import { createNamesakeFinder } from '../../../domain/malls/aliases';
import { MAX_ALIASES, MAX_TENANTS_PER_MALL, type TenantFields } from '../../../domain/malls/tenant';
import type { MapNode } from '../../../domain/plan/floorPlan';
import { createLocator } from '../../../domain/plan/locator';
import { everyTenantOf, lockMall, planOf } from '../../features/malls/queries';
import { type TenantRow, tenants } from '../../features/malls/tables';
import { storeArtwork } from '../../platform/artwork/artwork';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { mallNamed } from './mallNamed';
import { matchTenants } from './matchTenants';
import { Problems, quoted, refuse } from './problems';
import { readTenantFile, type TenantLine } from './tenantFile';

interface Change {
  line: TenantLine;
  before?: TenantRow;
  fields: TenantFields;
}

/** An empty cell keeps what is stored, and aliases add up, since staff teach them while they review receipts. */
function merge(line: TenantLine, before: TenantRow | undefined, unitNode: MapNode | undefined): TenantFields {
  const { name, category, floor, unit } = line;
  const hasStayed = before?.floor === floor && spellingKey(before.unit) === spellingKey(unit);
  const stored = before?.aliases ?? [];
  const known = new Set(stored.map(spellingKey));
  const added = (line.aliases ?? []).filter(alias => !known.has(spellingKey(alias)) && known.add(spellingKey(alias)));
  return {
    name,
    category,
    floor,
    unit,
    description: line.description ?? before?.description ?? '',
    mapNodeId: (hasStayed ? before.mapNodeId : null) ?? unitNode?.id ?? null,
    hours: line.hours ?? before?.hours ?? {},
    logoKey: line.logo?.key ?? before?.logoKey ?? null,
    aliases: [...stored, ...added],
    outletText: line.outletText ?? before?.outletText ?? null,
  };
}

function planChanges(lines: TenantLine[], stored: TenantRow[], nodes: MapNode[]): Change[] {
  const problems = new Problems();
  const matches = matchTenants(lines, stored);
  const locate = createLocator(nodes);
  const findNamesake = createNamesakeFinder([...stored.filter(({ archivedAt }) => !archivedAt), ...lines]);
  const changes = lines.flatMap(line => {
    const before = matches.get(line);
    if (before === 'ambiguous') {
      problems.add(
        `Row ${line.row}`,
        `it is unclear which ${quoted(line.name)} has moved here; change its unit in the tenant editor first`
      );
      return [];
    }
    const fields = merge(line, before, locate(line).nodes[0]);
    if (fields.aliases.length > MAX_ALIASES)
      problems.add(`Row ${line.row}`, `with the stored ones it has more than ${MAX_ALIASES} aliases`);
    for (const alias of fields.aliases.slice(before?.aliases.length)) {
      const namesake = findNamesake(line.name, alias);
      if (namesake) problems.add(`Row ${line.row}`, `its alias ${quoted(alias)} is the name of another tenant, ${quoted(namesake)}`);
    }
    return [{ line, before, fields }];
  });
  if (stored.length + lines.length - matches.size > MAX_TENANTS_PER_MALL)
    problems.add('The mall', `may have ${MAX_TENANTS_PER_MALL} tenants`);
  problems.refuseIfAny();
  return changes;
}

function remarksOn({ line, before, fields }: Change): string[] {
  const remarks = [
    fields.mapNodeId === null && `unit ${quoted(fields.unit)} is not on the plan of floor ${fields.floor}`,
    Object.keys(fields.hours).length === 0 && 'has no opening hours',
    before?.archivedAt && 'stays archived',
  ];
  return remarks.filter(Boolean).map(remark => `Row ${line.row}, ${line.name}: ${remark}`);
}

/** Adds and updates a mall's tenants from a sheet, all or none. Returns the lines of a report. */
export async function importTenants(
  { db, media, now }: Context,
  path: string,
  { mallId, isDryRun = false }: { mallId: string; isDryRun?: boolean }
): Promise<string[]> {
  const { floors } = await mallNamed(db, mallId);
  const { lines, remarks } = await readTenantFile(path, floors);
  return db.transaction(async tx => {
    const mall = await lockMall(tx, mallId);
    if (!mall || !isDeepStrictEqual(mall.floors, floors)) refuse(["The mall's floors changed meanwhile. Run the import again."]);
    const changes = planChanges(lines, await everyTenantOf(tx, mallId), (await planOf(tx, mallId)).nodes);
    const added = changes.filter(({ before }) => !before);
    const updated = changes.flatMap(({ before, fields }) =>
      before && !isDeepStrictEqual({ ...before, ...fields }, { ...before }) ? [{ id: before.id, fields }] : []
    );

    if (!isDryRun) {
      if (added.length > 0) await tx.insert(tenants).values(added.map(({ fields }) => ({ ...fields, id: randomUUID(), mallId })));
      for (const { id, fields } of updated) await tx.update(tenants).set(fields).where(eq(tenants.id, id));
      for (const { logo } of lines) if (logo) await storeArtwork(tx, { media, now }, logo.key, logo.image);
      const details = { added: added.length, updated: updated.length };
      await audit(tx, { action: 'tenants.import', targetId: mallId, mallIds: [mallId], details, at: now() });
    }
    const counts = `${added.length} added, ${updated.length} updated, ${changes.length - added.length - updated.length} unchanged`;
    return [
      isDryRun ? `Dry run, nothing was saved. ${mall.name} would have ${counts}.` : `${mall.name}: ${counts}.`,
      ...remarks,
      ...changes.flatMap(remarksOn),
    ];
  });
}
