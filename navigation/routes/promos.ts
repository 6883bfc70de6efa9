import type { Route, Routes } from '../route';
import type { PromosParams } from '../types';

export const promosTab: Route = {
  load: async () => (await import('../../screens/promos/PromosScreen')).PromosScreen,
  title: t => t('nav.promos'),
  path: 'promos',
};

export const promosRoutes: Routes<PromosParams> = {
  PromoDetail: {
    load: async () => (await import('../../screens/promos/PromoDetailScreen')).PromoDetailScreen,
    title: t => t('nav.promo'),
    path: 'promos/:id',
  },
  StaffPromos: {
    load: async () => (await import('../../screens/promos/staff/StaffPromosScreen')).StaffPromosScreen,
    title: t => t('nav.staffPromos'),
    path: 'staff/promos',
    needs: 'staff',
  },
  StaffPromoEditor: {
    load: async () => (await import('../../screens/promos/staff/PromoEditorScreen')).PromoEditorScreen,
    title: t => t('promos.editor.screen'),
    path: 'staff/promo-editor',
    needs: 'staff',
  },
  StaffVoucherTemplates: {
    load: async () => (await import('../../screens/vouchers/staff/VoucherTemplatesScreen')).VoucherTemplatesScreen,
    title: t => t('nav.staffVoucherTemplates'),
    path: 'staff/voucher-templates',
    needs: 'staff',
  },
};
