import type { Routes } from '../route';
import { unbuilt } from './unbuilt';

export type VouchersParams = {
  Vouchers: undefined;
  VoucherDetail: { id: string };
  StaffRedeem: undefined;
};

export const vouchersRoutes: Routes<VouchersParams> = {
  Vouchers: { load: unbuilt, title: t => t('nav.vouchers'), path: 'vouchers', needs: 'member' },
  VoucherDetail: { load: unbuilt, title: t => t('nav.voucher'), path: 'vouchers/:id', needs: 'member' },
  StaffRedeem: { load: unbuilt, title: t => t('nav.staffRedeem'), path: 'staff/redeem', needs: 'staff' },
};
