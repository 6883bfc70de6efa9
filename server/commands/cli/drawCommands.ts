import type { Command } from 'commander';
import { storedDataCommand, type StoredDataOptions, withContext } from './storedData';

export function addDrawCommands(program: Command): void {
  storedDataCommand(program.command('draw').description('work with the lucky draws'), 'export [draw]')
    .description("write a draw's entries to standard output as CSV; without an id, list the draws")
    .action(async (drawId: string | undefined, options: StoredDataOptions) => {
      const { describeDraws, exportDraw } = await import('../../features/rewards/exportDraw');
      if (!drawId) return void process.stdout.write(`${await withContext(options, describeDraws)}\n`);
      const { isOpen } = await withContext(options, ctx => exportDraw(ctx, drawId, process.stdout));
      if (isOpen) process.stderr.write('This draw is still open, so more entries may follow.\n');
    });
}
