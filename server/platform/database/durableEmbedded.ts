import fs from 'node:fs';
import { dirname, join } from 'node:path';
import type { Logger } from 'pino';
import { MINUTE_MS } from '../../../domain/common/time';
import { syncToDisk } from '../syncToDisk';
import { DurableFs } from './DurableFs';
import { connectionOver, type EmbeddedConnection, openEmbedded } from './embedded';
import { migrateOnOpening, type Migration } from './migrations';
import { RevivingClient } from './RevivingClient';

const CHECKPOINT_INTERVAL_MS = 5 * MINUTE_MS;
const VACUUM_INTERVAL_MS = 60 * MINUTE_MS;

/** Builds the database beside its place and moves it in whole, so that a first start that is cut short leaves nothing half-made. */
async function create(folder: string, migrations?: Migration[]): Promise<void> {
  const draft = `${folder}.new`;
  fs.rmSync(draft, { recursive: true, force: true });
  await (await openEmbedded({ fs: new DurableFs(draft) }, migrations)).close();
  for (const name of ['.', ...fs.readdirSync(draft, { recursive: true, encoding: 'utf8' })]) await syncToDisk(join(draft, name));
  fs.renameSync(draft, folder);
  await syncToDisk(dirname(folder));
}

/** The embedded database in a folder that the caller has locked. */
export async function openDurableEmbedded(folder: string, log: Logger, migrations?: Migration[]): Promise<EmbeddedConnection> {
  if (!fs.existsSync(folder)) await create(folder, migrations);
  const client = await RevivingClient.open(folder, log);
  const connection = await migrateOnOpening(connectionOver(client), migrations);

  // It has no background processes, so without these the WAL and the dead rows would grow for ever.
  const repeat = (statement: string, intervalMs: number) =>
    setInterval(
      () => connection.executeSql(statement).catch((err: unknown) => log.error({ err }, `${statement} failed`)),
      intervalMs
    ).unref();
  const timers = [repeat('checkpoint', CHECKPOINT_INTERVAL_MS), repeat('vacuum analyze', VACUUM_INTERVAL_MS)];

  return {
    ...connection,
    failure: () => client.failure,
    close() {
      timers.forEach(clearInterval);
      return connection.close();
    },
  };
}
