import type { Command } from 'commander';
import { storedDataCommand, type StoredDataOptions, withContext } from './storedData';

const print = (lines: string[]) => void process.stdout.write(`${lines.join('\n')}\n`);

export function addImportCommands(program: Command): void {
  const parent = program.command('import').description('load a mall or its tenants from files');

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
}
