import { InvalidArgumentError, Option, type Command } from 'commander';
import { addSampleCommand } from './sampleCommand';

const MOST_THREADS = 64;

function parseThreads(text: string): number {
  const threads = Number(text);
  if (!Number.isInteger(threads) || threads < 1 || threads > MOST_THREADS) throw new InvalidArgumentError(`Give 1 to ${MOST_THREADS}.`);
  return threads;
}

export function addReceiptCommands(program: Command): void {
  const receipts = program.command('receipts').description('read, check and draw receipt photos');
  const readerCommand = (name: string) =>
    receipts
      .command(name)
      .option('--json', 'print one line of JSON for each')
      .addOption(new Option('--threads <n>', 'threads to read with').argParser(parseThreads).default(1));

  readerCommand('read')
    .description('print the values that each photo prefills the claim form with')
    .argument('<photos...>', 'JPEG, PNG or WebP files')
    .action(async (photos: string[], options) => (await import('./receiptReports')).reportPrefills(photos, options));

  readerCommand('check')
    .description('compare claims with their photos, as the server does')
    .argument('<claims>', 'a file with one {"file", "tenantName", "receiptNo", "purchaseDate", "amountIdr"} a line, and any "examples"')
    .action(async (claims: string, options) => (await import('./receiptReports')).reportVerdicts(claims, options));

  addSampleCommand(receipts);
}
