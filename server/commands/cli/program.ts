import { Command } from 'commander';
import { BRAND } from '../../../domain/brand/brand';
import { version } from '../../../package.json';
import { OperatorError } from '../../platform/OperatorError';
import { DISK_FULL, isOutOfSpace } from '../../platform/diskSpace';
import { addBackupCommands } from './backupCommands';
import { addClockCommands } from './clockCommands';
import { addDrawCommands } from './drawCommands';
import { addImportCommands } from './importCommands';
import { addLedgerCommands } from './ledgerCommands';
import { addReceiptCommands } from './receiptCommands';
import { addReviewerCommands } from './reviewerCommands';
import { addServeCommands } from './serveCommands';
import { addStaffCommands } from './staffCommands';

/** What a shell reports for a program whose reader, such as `head`, has left. */
const CLOSED_PIPE_STATUS = 141;

function causeToTell(thrown: unknown): unknown {
  if (isOutOfSpace(thrown)) return new OperatorError(DISK_FULL);
  // Drizzle wraps whatever a query throws.
  return thrown instanceof Error && thrown.cause instanceof OperatorError ? thrown.cause : thrown;
}

function endWith(thrown: unknown): never {
  const error = causeToTell(thrown);
  // The system's own messages, such as a missing folder, name their cause well enough.
  if (!(error instanceof OperatorError || (error instanceof Error && 'syscall' in error))) throw error;
  if ('code' in error && error.code === 'EPIPE') process.exit(CLOSED_PIPE_STATUS);
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}

/** Each command imports what it needs inside its action, so that the others start without it. */
export async function runProgram(argv: string[]): Promise<void> {
  const program = new Command('mall-loyalty').description(`The ${BRAND.name} server and its tools.`).version(version).showHelpAfterError();
  program.addHelpText(
    'after',
    '\nSettings come from the environment or a .env file; .env.example lists them.\nTo look around first: mall-loyalty serve --demo'
  );
  addServeCommands(program);
  addStaffCommands(program);
  addReviewerCommands(program);
  addImportCommands(program);
  addDrawCommands(program);
  addBackupCommands(program);
  addLedgerCommands(program);
  addClockCommands(program);
  addReceiptCommands(program);
  process.stdout.on('error', endWith);
  // A log on a full disk must not end the server.
  process.stderr.on('error', () => undefined);
  await program.parseAsync(argv).catch(endWith);
}
