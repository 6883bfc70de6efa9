import type { Command } from 'commander';
import { storedDataCommand, type StoredDataOptions, withContext } from './storedData';

export function addClockCommands(program: Command): void {
  storedDataCommand(program.command('clock').description("settle a doubt about this machine's clock"), 'accept')
    .description('say that the clock is right, after a long stop or a jump; points that it shows to have lapsed will expire')
    .action(async (options: StoredDataOptions) => {
      const now = await withContext({ ...options, acceptsClock: true }, async ctx => ctx.now());
      process.stdout.write(`The time is now taken to be ${now.toISOString()}. A running server follows within seconds.\n`);
    });
}
