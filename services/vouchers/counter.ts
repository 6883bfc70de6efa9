import { jsonStorage } from '../../repositories/jsonStorage';

/** Phones already hold the row under this name. */
const ROW = 'tillTenantId';

/** The tenant at which this device last redeemed vouchers. */
export const readCounterTenant = () => jsonStorage.read<string>(ROW);
export const rememberCounterTenant = (tenantId: string) => jsonStorage.write(ROW, tenantId);
