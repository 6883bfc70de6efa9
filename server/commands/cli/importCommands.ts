import { type Command, Option } from 'commander';
import type { DateOrder } from '../importing/dateCells';
import { progressPrinter } from './progress';
import { storedDataCommand, type StoredDataOptions, withContext } from './storedData';

const print = (lines: string[]) => void process.stdout.write(`${lines.join('\n')}\n`);

export function addImportCommands(program: Command): void {
  const parent = program.command('import').description('load a mall, its tenants or members from files');

  storedDataCommand(parent, 'mall')
    .description('add or replace a mall, with its plans and walkways')
    .argument('<file>', 'a JSON file')
    .action(async (file: string, options: StoredDataOptions) => {
      const { importMall } = await import('../importing/importMall');
      print(await withContext({ ...options, mayCreate: true }, ctx => importMall(ctx, file)));
    });

  storedDataCommand(parent, 'tenants')
    .description("add and update a mall's tenants")
    .argument('<file>', 'an .xlsx or CSV file')
    .requiredOption('--mall <id>', 'the mall that they belong to')
    .option('--dry-run', 'check the file and report, but save nothing')
    .action(async (file: string, options: StoredDataOptions & { mall: string; dryRun?: boolean }) => {
      const { importTenants } = await import('../importing/importTenants');
      print(await withContext(options, ctx => importTenants(ctx, file, { mallId: options.mall, isDryRun: options.dryRun })));
    });

  storedDataCommand(parent, 'members')
    .description('bring over the members of an earlier programme, with their points')
    .argument('<file>', 'an .xlsx or CSV file')
    .option('--mall <id>', 'the mall in whose books the points stand (default: the first by name)')
    .addOption(new Option('--dates <order>', 'how to read 01/02/2027 when the file does not show it').choices(['day-first', 'month-first']))
    .option('--dry-run', 'check the file and report, but save nothing')
    .action(async (file: string, options: StoredDataOptions & { mall?: string; dates?: DateOrder; dryRun?: boolean }) => {
      const { importMembers } = await import('../importing/importMembers');
      const how = { mallId: options.mall, dateOrder: options.dates, isDryRun: options.dryRun, onProgress: progressPrinter(String) };
      print(await withContext(options, ctx => importMembers(ctx, file, how)));
    });
}
