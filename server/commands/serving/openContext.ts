import type { Logger } from 'pino';
import { seedDemo } from '../../demo/seedDemo';
import { holdsDemo, prepareInstallation } from '../../features/system/installation';
import { SETTLING_MS, SteadyClock } from '../../platform/clock/SteadyClock';
import type { Context } from '../../platform/context/Context';
import { programmeFrom } from '../../platform/context/programme';
import type { CodeDelivery } from '../../platform/delivery/codeDelivery';
import { MachineWatch } from '../../platform/host/MachineWatch';
import { jobsOf, runRewinds, runStarts, startSchedule } from '../../platform/host/schedule';
import { BossQueue } from '../../platform/jobs/BossQueue';
import { startReaderPool } from '../../platform/reading/readerPool';
import type { Settings } from '../../platform/settings';
import type { Storage } from '../../platform/storage/storage';
import { APPLICATION } from './application';

export interface ContextOptions {
  settings: Settings;
  storage: Storage;
  log: Logger;
  codes?: CodeDelivery;
  /** Left out, the database is taken as it is. */
  isDemo?: boolean;
  runsJobs: boolean;
  /** It stays up, unlike a command, so it watches the machine and gives its queries a deadline. */
  isServer?: boolean;
  /** By default the machine's clock must be plausible. Work that writes nothing ignores it. */
  clock?: 'accept' | 'ignore';
}

/** Brings a process's parts to life on open storage. `close` finishes the jobs under way and closes the storage. */
export async function openContext(options: ContextOptions): Promise<{ ctx: Context; close(): Promise<void> }> {
  const { settings, storage, log, codes = { senders: {} }, runsJobs } = options;
  const { connection, media } = storage;
  const { features } = APPLICATION;
  const reader = startReaderPool({ processes: runsJobs ? settings.READERS : 0, threads: 1 });
  const jobs = await BossQueue.open(connection, jobsOf(features), log);
  const isDemo = options.isDemo ?? (await holdsDemo(connection.db));
  const programme = programmeFrom(settings, isDemo);
  const extraRedirectUris = settings.EXTRA_REDIRECT_URIS;
  const clock = new SteadyClock(connection.db, log, believed => runRewinds(ctx, features, believed));
  const vitals = new MachineWatch(clock, storage, settings.DISK_RESERVE_MB, log);
  const ctx: Context = { db: connection.db, media, jobs, reader, codes, extraRedirectUris, programme, log, vitals, now: clock.now };

  const stops: (() => Promise<unknown>)[] = [];
  async function close(): Promise<void> {
    await Promise.all(stops.map(stop => stop()));
    await jobs.close();
    await reader.close();
    await connection.close();
  }

  try {
    if (options.clock === 'accept') await clock.accept();
    else if (options.clock !== 'ignore') await clock.start(isDemo ? 0 : SETTLING_MS);
    await prepareInstallation(ctx, seedDemo);
    if (runsJobs) await jobs.resumeCarried().then(() => runStarts(ctx, features));
  } catch (error) {
    await close();
    throw error;
  }
  if (options.isServer) {
    connection.limitQueries?.(settings.QUERY_TIMEOUT_SECONDS * 1_000);
    stops.push(vitals.start());
  }
  if (runsJobs) {
    jobs.startWorking(ctx);
    stops.push(startSchedule(ctx, features));
  }
  return { ctx, close };
}
