import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ClaimsParams } from './routes/claims';
import type { DirectoryParams } from './routes/directory';
import type { EventsParams } from './routes/events';
import type { NotificationsParams } from './routes/notifications';
import type { PointsParams } from './routes/points';
import type { ProfileParams } from './routes/profile';
import type { PromosParams } from './routes/promos';
import type { ReviewParams } from './routes/review';
import type { RewardsParams } from './routes/rewards';
import type { SupportParams } from './routes/support';
import type { VouchersParams } from './routes/vouchers';

export type TabParams = Record<'Home' | 'Points' | 'Scan' | 'Promos' | 'More' | 'Staff', undefined>;

export type StackParams = { MallPicker: undefined } & ClaimsParams &
  DirectoryParams &
  EventsParams &
  NotificationsParams &
  PointsParams &
  ProfileParams &
  PromosParams &
  ReviewParams &
  RewardsParams &
  SupportParams &
  VouchersParams;

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & StackParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the type of `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
