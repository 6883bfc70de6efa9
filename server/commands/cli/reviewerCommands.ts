import type { Command } from 'commander';
import { storedDataCommand, type StoredDataOptions, withContext } from './storedData';

export function addReviewerCommands(program: Command): void {
  const reviewer = program.command('reviewer').description("let an app store's reviewer sign in");

  storedDataCommand(reviewer, 'code <address>')
    .description('make a code that signs one plain member in, registering the address if it is new')
    .option('--days <count>', 'after which it lapses, and signs out whoever used it', '14')
    .action(async (address: string, options: StoredDataOptions & { days: string }) => {
      const { makeReviewerCode } = await import('../../features/auth/reviewers');
      process.stdout.write(`${await withContext(options, ctx => makeReviewerCode(ctx, address, Number(options.days)))}\n`);
    });

  storedDataCommand(reviewer, 'revoke <address>')
    .description('end that code now')
    .action(async (address: string, options: StoredDataOptions) => {
      const { revokeReviewerCode } = await import('../../features/auth/reviewers');
      process.stdout.write(`${await withContext(options, ctx => revokeReviewerCode(ctx, address))}\n`);
    });
}
