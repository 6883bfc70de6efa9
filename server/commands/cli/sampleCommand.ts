import { randomInt } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { programmeFrom } from '../../platform/context/programme';
import { OperatorError } from '../../platform/OperatorError';

async function writeSample({ out }: { out: string }): Promise<void> {
  const { drawSampleReceipt } = await import('../../demo/drawReceipt');
  const { DEMO_MALLS, EARNING_DEMO_TENANTS } = await import('../../demo/malls');
  const { loadSettings } = await import('../../platform/settings');
  const tenant = EARNING_DEMO_TENANTS[randomInt(EARNING_DEMO_TENANTS.length)];
  const mall = DEMO_MALLS.find(({ id }) => id === tenant?.mallId);
  if (!tenant || !mall) throw new Error('A demo tenant has no mall.');

  const { photo, fields } = await drawSampleReceipt(tenant, mall, new Date(), programmeFrom(loadSettings({}), true));
  await writeFile(out, photo).catch((error: Error) => {
    throw new OperatorError(`The receipt could not be saved: ${error.message}`);
  });
  process.stdout.write(`${JSON.stringify({ file: out, ...fields, amountIdr: fields.totalIdr })}\n`);
}

export function addSampleCommand(receipts: Command): void {
  receipts
    .command('sample')
    .description('draw a fresh receipt from a demo tenant, dated today, and print the fields to claim it with')
    .requiredOption('--out <file>', 'where to write the JPEG')
    .action(writeSample);
}
