import type { Route, Routes } from '../route';
import { unbuilt } from './unbuilt';

export type PromosParams = {
  PromoDetail: { id: string };
  StaffPromos: undefined;
  StaffVoucherTemplates: undefined;
};

export const promosTab: Route = { load: unbuilt, title: t => t('nav.promos'), path: 'promos' };

export const promosRoutes: Routes<PromosParams> = {
  PromoDetail: { load: unbuilt, title: t => t('nav.promo'), path: 'promos/:id' },
  StaffPromos: { load: unbuilt, title: t => t('nav.staffPromos'), path: 'staff/promos', needs: 'staff' },
  StaffVoucherTemplates: { load: unbuilt, title: t => t('nav.staffVoucherTemplates'), path: 'staff/voucher-templates', needs: 'staff' },
};
