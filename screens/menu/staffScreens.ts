import type { Permission } from '../../domain/members/permissions';
import type { StackParams } from '../../navigation/types';

/** What each staff screen needs. Nobody else is offered it or let in, and it works within the malls where that is held. */
export const PERMISSION_FOR: Partial<Record<string, Permission>> = {
  ReviewDesk: 'claims.review',
  WorthALook: 'claims.review',
  StaffPerson: 'claims.review',
  StaffConfirmations: 'changes.confirm',
  StaffMembers: 'members.view',
  StaffMember: 'members.view',
  StaffMemberAccount: 'members.edit',
  StaffTickets: 'tickets.answer',
  StaffTicket: 'tickets.answer',
  StaffRedeem: 'vouchers.use',
  StaffVoucherUses: 'vouchers.use',
  StaffPromos: 'promos.edit',
  StaffPromoEditor: 'promos.edit',
  StaffVoucherTemplates: 'vouchers.edit',
  StaffRewards: 'rewards.edit',
  StaffEvents: 'events.edit',
  StaffTenants: 'tenants.edit',
  StaffTenant: 'tenants.edit',
  StaffAllTills: 'claims.review',
  StaffTills: 'claims.review',
  StaffSpecimen: 'claims.review',
  StaffNews: 'news.send',
  StaffReports: 'reports.read',
  StaffAudit: 'audit.read',
  StaffTeam: 'team.manage',
} satisfies Partial<Record<keyof StackParams, Permission>>;
