import type { Command } from 'commander';
import { storedDataCommand, type StoredDataOptions, withContext } from './storedData';

export function addStaffCommands(program: Command): void {
  const staff = program.command('staff').description('give and take staff rights');

  storedDataCommand(staff, 'grant <address>')
    .description('make an e-mail address or a phone number staff of a mall, registering it if it is new')
    .requiredOption('--mall <id...>', 'the id of the mall, or of several')
    .action(async (address: string, options: StoredDataOptions & { mall: string[] }) => {
      const { grantStaff } = await import('../../features/members/staff');
      const mallIds = await withContext(options, ctx => grantStaff(ctx, address, options.mall));
      process.stdout.write(`${address} is staff of ${mallIds.join(', ')}.\n`);
    });

  storedDataCommand(staff, 'revoke <address>')
    .description('take away all staff rights, leaving the membership')
    .action(async (address: string, options: StoredDataOptions) => {
      const { revokeStaff } = await import('../../features/members/staff');
      await withContext(options, ctx => revokeStaff(ctx, address));
      process.stdout.write(`${address} is no longer staff.\n`);
    });
}
