import { loadZoomSurface } from '../components/zoom/ZoomView';
import { stackRoutes, tabRoutes } from './allRoutes';

const { Directory, TenantDetail, FloorPlan, MallInfo, Events, EventDetail, Vouchers, VoucherDetail, PromoDetail } = stackRoutes;

/** The code of the screens that must open offline, even for the first time, in a browser that has no service worker yet, or never will. */
export const OFFLINE_CODE = [
  ...[tabRoutes.Scan, tabRoutes.Points, stackRoutes.ReceiptDetail].map(route => route.load),
  ...[Directory, TenantDetail, FloorPlan, MallInfo, Events, EventDetail, Vouchers, VoucherDetail, PromoDetail, tabRoutes.Promos].map(
    route => route.load
  ),
  loadZoomSurface,
];
