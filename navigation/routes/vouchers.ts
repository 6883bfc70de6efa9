import type { Routes } from '../route';
import type { VouchersParams } from '../types';

export const vouchersRoutes: Routes<VouchersParams> = {
  Vouchers: {
    load: async () => (await import('../../screens/vouchers/VouchersScreen')).VouchersScreen,
    title: t => t('nav.vouchers'),
    path: 'vouchers',
    needs: 'member',
  },
  VoucherDetail: {
    load: async () => (await import('../../screens/vouchers/VoucherDetailScreen')).VoucherDetailScreen,
    title: t => t('nav.voucher'),
    path: 'vouchers/:id',
    needs: 'member',
  },
  StaffRedeem: {
    load: async () => (await import('../../screens/vouchers/staff/RedeemScreen')).RedeemScreen,
    title: t => t('nav.staffRedeem'),
    path: 'staff/redeem',
    needs: 'staff',
  },
  StaffVoucherUses: {
    load: async () => (await import('../../screens/vouchers/staff/VoucherUsesScreen')).VoucherUsesScreen,
    title: t => t('nav.staffVoucherUses'),
    path: 'staff/voucher-uses',
    needs: 'staff',
  },
};
