import { jsonStorage } from '../../repositories/jsonStorage';

const ROW = 'tillTenantId';

/** The tenant at which this device last redeemed vouchers. */
export const readTillTenant = () => jsonStorage.read<string>(ROW);
export const rememberTillTenant = (tenantId: string) => jsonStorage.write(ROW, tenantId);
