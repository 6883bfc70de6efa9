import type { Logger } from 'pino';
import { seedDemo } from '../../demo/seedDemo';
import { holdsDemo, prepareInstallation } from '../../features/system/installation';
import type { Context } from '../../platform/context/Context';
import { programmeFrom } from '../../platform/context/programme';
import type { CodeDelivery } from '../../platform/delivery/codeDelivery';
import { jobsOf, runStarts, startSchedule } from '../../platform/host/schedule';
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
  /** False for a command, which could end in the middle of the job queue's upkeep. */
  tendsQueue?: boolean;
}

/** Brings a process's parts to life on open storage. `close` finishes the jobs under way and closes the storage. */
export async function openContext(options: ContextOptions): Promise<{ ctx: Context; close(): Promise<void> }> {
  const { settings, storage, log, codes = { senders: {} }, runsJobs } = options;
  const { connection, media } = storage;
  const { features } = APPLICATION;
  const reader = startReaderPool({ processes: runsJobs ? settings.READERS : 0, threads: 1 });
  const jobs = await BossQueue.open(connection, jobsOf(features), log, options.tendsQueue);
  const isDemo = options.isDemo ?? (await holdsDemo(connection.db));
  const programme = programmeFrom(settings, isDemo);
  const extraRedirectUris = settings.EXTRA_REDIRECT_URIS;
  const ctx: Context = { db: connection.db, media, jobs, reader, codes, extraRedirectUris, programme, log, now: () => new Date() };

  let stopSchedule: (() => Promise<void>) | undefined;
  async function close(): Promise<void> {
    await stopSchedule?.();
    await jobs.close();
    await reader.close();
    await connection.close();
  }

  try {
    await prepareInstallation(ctx, seedDemo);
    if (runsJobs) await runStarts(ctx, features);
  } catch (error) {
    await close();
    throw error;
  }
  if (runsJobs) {
    jobs.startWorking(ctx);
    stopSchedule = startSchedule(ctx, features);
  }
  return { ctx, close };
}
