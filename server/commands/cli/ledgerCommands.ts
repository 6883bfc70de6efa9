import type { Command } from 'commander';
import { verifyAll } from '../../platform/host/Feature';
import { OperatorError } from '../../platform/OperatorError';
import { storedDataCommand, type StoredDataOptions, withContext } from './storedData';

export function addLedgerCommands(program: Command): void {
  storedDataCommand(program.command('ledger').description('check the points ledger'), 'verify')
    .description('check that balances, lots, stock and issued counts agree with their rows')
    .action(async (options: StoredDataOptions) => {
      const { FEATURES } = await import('../../features/features');
      const lines = await withContext({ ...options, readsEverything: true }, ctx => verifyAll(ctx, FEATURES));
      process.stdout.write(`${lines.join('\n') || 'The ledger is in order.'}\n`);
      if (lines.length > 0) throw new OperatorError('The ledger does not agree with its rows.');
    });
}
