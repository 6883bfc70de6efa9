import type { Command } from 'commander';
import type { Context } from '../../platform/context/Context';
import { OperatorError } from '../../platform/OperatorError';
import type { Settings } from '../../platform/settings';

export interface StoredDataOptions {
  data?: string;
}

export const storedDataCommand = (parent: Command, nameAndArguments: string) =>
  parent
    .command(nameAndArguments)
    .option('--data <dir>', 'the data folder (default: DATA_DIR, or ./data); DATABASE_URL selects PostgreSQL');

/** A mistyped folder must not pass for an installation with nothing in it. */
async function requireExistingData({ DATABASE_URL, DATA_DIR }: Settings): Promise<void> {
  const { isDataFolder } = await import('../../platform/storage/folder/dataFolder');
  if (!DATABASE_URL && !isDataFolder(DATA_DIR)) throw new OperatorError(`There is no data in ${DATA_DIR}. Name its folder with --data.`);
}

export const sayWaiting = () =>
  void process.stderr.write('Waiting for the data folder, which another command has open, or a server that is starting or stopping…\n');

interface Needs {
  /** Only such a command starts a new installation. */
  mayCreate?: boolean;
  /** It reads for long and writes nothing, so beside a running server it is given a copy of the embedded database. */
  readsEverything?: boolean;
  /** The operator says that the machine's clock is right. */
  acceptsClock?: boolean;
}

/** Opens the stored data for one command, whether or not a server is running on it. */
export async function withContext<Result>(options: StoredDataOptions & Needs, work: (ctx: Context) => Promise<Result>): Promise<Result> {
  const [{ loadSettings }, { createLog }, { openStorage }, { openContext }, { Refusal }] = await Promise.all([
    import('../../platform/settings'),
    import('../../platform/log'),
    import('../../platform/storage/storage'),
    import('../serving/openContext'),
    import('../../platform/refusals/Refusal'),
  ]);
  const settings = loadSettings(options);
  if (!options.mayCreate) await requireExistingData(settings);
  const log = createLog(settings.LOG_LEVEL ?? 'warn');
  const storage = await openStorage(settings, log, { besideServer: options.readsEverything ? 'onCopy' : 'throughIt', onWait: sayWaiting });
  const clock = options.acceptsClock ? 'accept' : options.readsEverything ? 'ignore' : undefined;
  const { ctx, close } = await openContext({ settings, log, storage, clock, runsJobs: false });
  try {
    return await work(ctx);
  } catch (error) {
    throw error instanceof Refusal ? new OperatorError(error.reasons.en) : error;
  } finally {
    await close();
  }
}
