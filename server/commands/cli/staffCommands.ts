import { type Command, Option } from 'commander';
import { STAFF_ROLES, type StaffRole } from '../../../domain/members/permissions';
import { storedDataCommand, type StoredDataOptions, withContext } from './storedData';

const print = (text: string) => void process.stdout.write(`${text}\n`);

export function addStaffCommands(program: Command): void {
  const staff = program.command('staff').description('give and take staff rights, and confirm what staff ask for');

  storedDataCommand(staff, 'grant <address>')
    .description('make an e-mail address or a phone number staff of a mall, registering it if it is new')
    .requiredOption('--mall <id...>', 'the id of the mall, or of several')
    .addOption(new Option('--role <role>', 'in place of any role that it has there').choices(STAFF_ROLES).default('manager'))
    .option('--tenant <id>', "a cashier's tenant")
    .action(async (address: string, options: StoredDataOptions & { mall: string[]; role: StaffRole; tenant?: string }) => {
      const { grantStaff } = await import('../../features/team/asOperator');
      const choice = { role: options.role, tenantId: options.tenant };
      print(await withContext(options, ctx => grantStaff(ctx, address, options.mall, choice)));
    });

  storedDataCommand(staff, 'revoke <address>')
    .description('take away staff rights, leaving the membership')
    .option('--mall <id...>', 'only in this mall, or these')
    .action(async (address: string, options: StoredDataOptions & { mall?: string[] }) => {
      const { revokeStaff } = await import('../../features/team/asOperator');
      print(await withContext(options, ctx => revokeStaff(ctx, address, options.mall)));
    });

  storedDataCommand(staff, 'list')
    .description('print who holds which role in which mall')
    .action(async (options: StoredDataOptions) => {
      const { describeStaff } = await import('../../features/team/asOperator');
      print(await withContext(options, describeStaff));
    });

  storedDataCommand(staff, 'confirmations')
    .description('print the changes that wait for a colleague')
    .action(async (options: StoredDataOptions) => {
      const { describeWaiting } = await import('../../features/confirmations/asOperator');
      print(await withContext(options, describeWaiting));
    });

  for (const decision of ['confirm', 'decline'] as const) {
    storedDataCommand(staff, `${decision} <id>`)
      .description(`${decision} one of them, where there is no colleague`)
      .action(async (id: string, options: StoredDataOptions) => {
        const { decideAsOperator } = await import('../../features/confirmations/asOperator');
        print(await withContext(options, ctx => decideAsOperator(ctx, decision, id)));
      });
  }
}
