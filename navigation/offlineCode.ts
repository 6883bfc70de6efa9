import { loadZoomSurface } from '../components/zoom/ZoomView';
import { stackRoutes } from './allRoutes';

const { Directory, TenantDetail, FloorPlan, Events, EventDetail } = stackRoutes;

/** The code of the screens that must open offline, even for the first time. */
export const OFFLINE_CODE = [...[Directory, TenantDetail, FloorPlan, Events, EventDetail].map(route => route.load), loadZoomSurface];
