import { listMalls } from '../../features/malls/queries';
import type { MallRow } from '../../features/malls/tables';
import type { Database } from '../../platform/database/Database';
import { quoted, refuse } from './problems';

/** The mall that `--mall` names, or without it the first by name. */
export async function mallNamed(db: Database, mallId?: string): Promise<MallRow> {
  const malls = await listMalls(db);
  if (mallId === undefined) return malls[0] ?? refuse(['There is no mall yet. Add one with `import mall`.']);
  const known = malls.map(({ id }) => id).join(', ') || 'none yet';
  return malls.find(({ id }) => id === mallId) ?? refuse([`There is no mall ${quoted(mallId)}. Malls: ${known}.`]);
}
