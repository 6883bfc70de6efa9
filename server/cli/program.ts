import { Command } from 'commander';
import { addImportCommands } from './importCommands';
import { OperatorError } from './OperatorError';
import { addReceiptCommands } from './receiptCommands';
import { addServeCommands } from './serveCommands';
import { addStaffCommands } from './staffCommands';

/** Each command imports what it needs inside its action, so that the others start without it. */
export async function runProgram(argv: string[]): Promise<void> {
  const program = new Command('mall-loyalty').description('The Mall Loyalty server and its tools.').showHelpAfterError();
  addServeCommands(program);
  addStaffCommands(program);
  addImportCommands(program);
  addReceiptCommands(program);
  try {
    await program.parseAsync(argv);
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
