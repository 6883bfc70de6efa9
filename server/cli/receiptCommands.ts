import type { Command } from 'commander';

export function addReceiptCommands(program: Command): void {
  program.command('receipts').description('read, check and draw receipt photos');
}
