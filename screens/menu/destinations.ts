import type { IconName } from '../../components/Icon';
import type { nav } from '../../locales/en/common';
import type { StackParams } from '../../navigation/types';

/** The screens that menus and shortcuts lead to. */
export const DESTINATIONS = {
  Dashboard: { icon: 'insights', title: 'dashboard' },
  Rewards: { icon: 'redeem', title: 'rewards' },
  Vouchers: { icon: 'confirmation-number', title: 'vouchers' },
  DrawEntries: { icon: 'emoji-events', title: 'drawEntries' },
  Inbox: { icon: 'notifications-none', title: 'inbox' },
  Directory: { icon: 'storefront', title: 'directory' },
  FloorPlan: { icon: 'map', title: 'floorPlan' },
  MallInfo: { icon: 'info-outline', title: 'mallInfo' },
  Events: { icon: 'event', title: 'events' },
  MallPicker: { icon: 'place', title: 'mallPicker' },
  Profile: { icon: 'person-outline', title: 'profile' },
  Tickets: { icon: 'support-agent', title: 'tickets' },
  ReviewDesk: { icon: 'fact-check', title: 'reviewDesk' },
  WorthALook: { icon: 'person-search', title: 'worthALook' },
  StaffAllTills: { icon: 'point-of-sale', title: 'tills' },
  StaffRedeem: { icon: 'qr-code-scanner', title: 'staffRedeem' },
  StaffVoucherUses: { icon: 'history', title: 'staffVoucherUses' },
  StaffConfirmations: { icon: 'how-to-reg', title: 'staffConfirmations' },
  StaffReports: { icon: 'bar-chart', title: 'staffReports' },
  StaffAudit: { icon: 'manage-search', title: 'staffAudit' },
  StaffTeam: { icon: 'badge', title: 'staffTeam' },
  StaffMembers: { icon: 'people-outline', title: 'staffMembers' },
  StaffTickets: { icon: 'support-agent', title: 'staffTickets' },
  StaffPromos: { icon: 'local-offer', title: 'staffPromos' },
  StaffVoucherTemplates: { icon: 'confirmation-number', title: 'staffVoucherTemplates' },
  StaffRewards: { icon: 'redeem', title: 'staffRewards' },
  StaffEvents: { icon: 'event', title: 'staffEvents' },
  StaffTenants: { icon: 'storefront', title: 'staffTenants' },
  StaffNews: { icon: 'campaign', title: 'staffNews' },
} as const satisfies Partial<Record<keyof StackParams, { icon: IconName; title: keyof typeof nav }>>;

export type Destination = keyof typeof DESTINATIONS;
