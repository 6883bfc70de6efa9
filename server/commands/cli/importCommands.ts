import { type Command, Option } from 'commander';
import type { DateOrder } from '../importing/dateCells';
import type { SameName } from '../importing/matchTenants';
import type { SheetOptions } from '../importing/sheet';
import { progressPrinter } from './progress';
import { storedDataCommand, type StoredDataOptions, withContext } from './storedData';

const print = (lines: string[]) => void process.stdout.write(`${lines.join('\n')}\n`);

type SheetCommandOptions = StoredDataOptions & SheetOptions & { dryRun?: boolean };

const sheetCommand = (parent: Command, name: string) =>
  storedDataCommand(parent, name)
    .argument('<file>', 'an .xlsx or CSV file')
    .option('--sheet <name>', 'the sheet to read, of a workbook with several lists')
    .option('--map <word=meaning>', 'what a heading or a word of the file means; can be repeated', (pair, pairs: string[] = []) => [
      ...pairs,
      pair,
    ])
    .option('--dry-run', 'check the file and report, but save nothing');

export function addImportCommands(program: Command): void {
  const parent = program.command('import').description('load a mall, its tenants or members from files');

  storedDataCommand(parent, 'mall')
    .description('add or replace a mall, with its plans and walkways')
    .argument('<file>', 'a JSON file')
    .action(async (file: string, options: StoredDataOptions) => {
      const { importMall } = await import('../importing/importMall');
      print(await withContext({ ...options, mayCreate: true }, ctx => importMall(ctx, file)));
    });

  sheetCommand(parent, 'tenants')
    .description("add and update a mall's tenants")
    .requiredOption('--mall <id>', 'the mall that they belong to')
    .addOption(new Option('--same-name <what>', 'what a row is whose name the mall has in another unit').choices(['moved', 'outlet']))
    .action(async (file: string, options: SheetCommandOptions & { mall: string; sameName?: SameName }) => {
      const { importTenants } = await import('../importing/importTenants');
      print(await withContext(options, ctx => importTenants(ctx, file, { ...options, mallId: options.mall, isDryRun: options.dryRun })));
    });

  sheetCommand(parent, 'members')
    .description('bring over the members of an earlier programme, with their points')
    .option('--mall <id>', 'the mall in whose books the points stand (default: the first by name)')
    .addOption(new Option('--dates <order>', 'how to read 01/02/2027 when the file does not show it').choices(['day-first', 'month-first']))
    .action(async (file: string, options: SheetCommandOptions & { mall?: string; dates?: DateOrder }) => {
      const { importMembers } = await import('../importing/importMembers');
      const how = {
        ...options,
        mallId: options.mall,
        dateOrder: options.dates,
        isDryRun: options.dryRun,
        onProgress: progressPrinter(String),
      };
      print(await withContext(options, ctx => importMembers(ctx, file, how)));
    });
}
