import { OperatorError } from '../OperatorError';
import { DISK_FULL, isOutOfSpace } from '../diskSpace';

/** Says what could not be opened, where the error doesn't already. */
export async function explaining<Value>(problem: string, open: () => Promise<Value>): Promise<Value> {
  try {
    return await open();
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    if (isOutOfSpace(error)) throw new OperatorError(DISK_FULL);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`${problem}: ${message || code}`);
  }
}
