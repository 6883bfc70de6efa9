import { jsonStorage } from '../../repositories/jsonStorage';

/** Phones already hold the row under this name. */
const ROW = 'tillTenantId';

/** The counter at which this device last used vouchers. */
export const readCounterId = () => jsonStorage.read<string>(ROW);
export const rememberCounterId = (id: string) => jsonStorage.write(ROW, id);
