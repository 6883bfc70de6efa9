import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TicketTopic } from '../domain/support/ticket';
import type { Recipe } from '../domain/promos/recipes';

export type ClaimsParams = {
  ReceiptDetail: { id: string };
};

export type DirectoryParams = {
  Directory: undefined;
  TenantDetail: { id: string };
  /** The node or the tenant is one of the chosen mall's, unless another mall is named. */
  FloorPlan: { nodeId?: string; tenantId?: string; mallId?: string } | undefined;
  MallInfo: undefined;
  StaffTenants: undefined;
  /** Without an id it adds a tenant. */
  StaffTenant: { mallId: string; id?: string };
};

export type EventsParams = {
  Events: undefined;
  EventDetail: { id: string };
  StaffEvents: undefined;
};

export type NotificationsParams = {
  Inbox: undefined;
  StaffNews: undefined;
};

export type OfficeParams = {
  StaffTeam: undefined;
  StaffReports: undefined;
  StaffAudit: undefined;
  StaffConfirmations: undefined;
  StaffMemberAccount: { id: string };
};

export type PointsParams = {
  Dashboard: undefined;
  PointsExpiry: undefined;
  HowPointsWork: undefined;
  StaffMembers: undefined;
  StaffMember: { id: string };
};

export type ProfileParams = {
  Profile: undefined;
  EditProfile: undefined;
};

export type PromosParams = {
  PromoDetail: { id: string };
  StaffPromos: { id?: string } | undefined;
  StaffPromoEditor: { id?: string; copyId?: string; recipe?: Recipe } | undefined;
  StaffVoucherTemplates: undefined;
};

export type ReviewParams = {
  /** With an id, that claim opens first. */
  ReviewDesk: { id?: string } | undefined;
  WorthALook: undefined;
  StaffPerson: { id: string };
};

export type RewardsParams = {
  Rewards: undefined;
  DrawEntries: undefined;
  StaffRewards: undefined;
};

export type SupportParams = {
  Tickets: undefined;
  TicketDetail: { id: string };
  NewTicket: { topic?: TicketTopic; refId?: string; message?: string } | undefined;
  StaffTickets: undefined;
  StaffTicket: { id: string };
};

/** Each id is a tenant's. */
export type TillsParams = {
  StaffAllTills: undefined;
  StaffTills: { id: string };
  StaffSpecimen: { id: string };
};

export type VouchersParams = {
  Vouchers: undefined;
  VoucherDetail: { id: string };
  StaffRedeem: undefined;
  StaffVoucherUses: undefined;
};

export type TabParams = Record<'Home' | 'Points' | 'Scan' | 'Promos' | 'More' | 'Staff', undefined>;

export type StackParams = { MallPicker: undefined } & ClaimsParams &
  DirectoryParams &
  EventsParams &
  NotificationsParams &
  OfficeParams &
  PointsParams &
  ProfileParams &
  PromosParams &
  ReviewParams &
  RewardsParams &
  SupportParams &
  TillsParams &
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
