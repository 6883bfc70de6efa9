import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { TIME_ZONES } from '../../../domain/common/time';
import { everyTenantOf, lockMall, planOf } from '../../features/malls/queries';
import { tenants } from '../../features/malls/tables';
import { storeArtwork } from '../../platform/artwork/artwork';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { mallNamed } from './mallNamed';
import type { SameName } from './matchTenants';
import { planTenants } from './planTenants';
import { refuse } from './problems';
import type { SheetOptions } from './sheet';
import { readTenantFile } from './tenantFile';
import { countsOf, changeLines, remarksOn, summaryOf } from './tenantReport';

export interface TenantImport extends SheetOptions {
  mallId: string;
  sameName?: SameName;
  isDryRun?: boolean;
}

/** Adds and updates a mall's tenants from a sheet, all or none. Returns the lines of a report. */
export async function importTenants({ db, media, now }: Context, path: string, options: TenantImport): Promise<string[]> {
  const { mallId, sameName, isDryRun } = options;
  const { floors, timeZone } = await mallNamed(db, mallId);
  const layout = { floors, nodes: (await planOf(db, mallId)).nodes, zoneLabel: TIME_ZONES[timeZone].label };
  const { lines, remarks } = await readTenantFile(path, layout, options);
  return db.transaction(async tx => {
    const mall = await lockMall(tx, mallId);
    if (!mall || !isDeepStrictEqual(mall.floors, floors)) refuse(["The mall's floors changed meanwhile. Run the import again."]);
    const changes = planTenants(lines, await everyTenantOf(tx, mallId), (await planOf(tx, mallId)).nodes, sameName);

    if (!isDryRun) {
      const added = changes.filter(({ before }) => !before);
      if (added.length > 0) await tx.insert(tenants).values(added.map(({ fields }) => ({ ...fields, id: randomUUID(), mallId })));
      for (const { before, fields, changed } of changes) {
        if (before && changed.length > 0) await tx.update(tenants).set(fields).where(eq(tenants.id, before.id));
      }
      for (const { logo } of lines) if (logo) await storeArtwork(tx, { media, now }, logo.key, logo.image);
      await audit(tx, { action: 'tenants.import', targetId: mallId, mallIds: [mallId], details: countsOf(changes), at: now() });
    }
    return [summaryOf(changes, { mallName: mall.name, isDryRun }), ...changes.flatMap(changeLines), ...remarks, ...remarksOn(changes)];
  });
}
