import { HomeScreen } from '../screens/HomeScreen';
import { ChangeMallScreen } from '../screens/MallPickerScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { StaffScreen } from '../screens/StaffScreen';
import type { Routes } from './route';
import { claimsRoutes, scanTab } from './routes/claims';
import { directoryRoutes } from './routes/directory';
import { eventsRoutes } from './routes/events';
import { notificationsRoutes } from './routes/notifications';
import { officeRoutes } from './routes/office';
import { pointsRoutes, pointsTab } from './routes/points';
import { profileRoutes } from './routes/profile';
import { promosRoutes, promosTab } from './routes/promos';
import { reviewRoutes } from './routes/review';
import { rewardsRoutes } from './routes/rewards';
import { supportRoutes } from './routes/support';
import { tillsRoutes } from './routes/tills';
import { vouchersRoutes } from './routes/vouchers';
import type { StackParams, TabParams } from './types';

export const tabRoutes: Routes<TabParams> = {
  Home: { load: async () => HomeScreen, title: t => t('nav.home'), path: '', hasHeader: false },
  Points: pointsTab,
  Scan: scanTab,
  Promos: promosTab,
  More: { load: async () => MoreScreen, title: t => t('nav.more'), path: 'more' },
  Staff: { load: async () => StaffScreen, title: t => t('nav.staff'), path: 'staff', needs: 'staff' },
};

export const stackRoutes: Routes<StackParams> = {
  MallPicker: { load: async () => ChangeMallScreen, title: t => t('nav.mallPicker'), path: 'malls' },
  ...claimsRoutes,
  ...directoryRoutes,
  ...eventsRoutes,
  ...notificationsRoutes,
  ...officeRoutes,
  ...pointsRoutes,
  ...profileRoutes,
  ...promosRoutes,
  ...reviewRoutes,
  ...rewardsRoutes,
  ...supportRoutes,
  ...tillsRoutes,
  ...vouchersRoutes,
};
