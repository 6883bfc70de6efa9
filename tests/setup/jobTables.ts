import { APPLICATION } from '../../server/commands/serving/application';
import type { DatabaseConnection } from '../../server/platform/database/Database';
import { jobsOf } from '../../server/platform/host/schedule';
import { BossQueue } from '../../server/platform/jobs/BossQueue';
import { createLog } from '../../server/platform/log';

/** The job queue makes its tables when it is first opened. */
export async function addJobTables(connection: DatabaseConnection): Promise<void> {
  const queue = await BossQueue.open(connection, jobsOf(APPLICATION.features), createLog('silent'));
  await queue.close();
}
