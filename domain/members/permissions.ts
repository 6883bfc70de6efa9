export const STAFF_ROLES = ['manager', 'desk', 'marketing', 'cashier', 'auditor'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/** It reaches to the malls where its holder has the role. A manager holds every permission. */
const inTheirMalls = (...roles: StaffRole[]) => ({ reach: 'mall', roles }) as const;
/** Members belong to no one mall, so any mall's desk can serve them. */
const inTheGroup = (...roles: StaffRole[]) => ({ reach: 'group', roles }) as const;

/** What staff may be allowed to do, and who may do it. */
export const PERMISSIONS = {
  'claims.review': inTheirMalls('desk'),
  'claims.reverse': inTheirMalls('desk'),
  'members.view': inTheGroup('desk'),
  'members.edit': inTheGroup('desk'),
  'members.suspend': inTheGroup('desk'),
  'points.adjust': inTheirMalls('desk'),
  'changes.confirm': inTheirMalls('desk'),
  'tickets.answer': inTheirMalls('desk'),
  /** A cashier holds it at their own tenant alone. */
  'vouchers.use': inTheirMalls('desk', 'cashier'),
  'vouchers.edit': inTheirMalls('marketing'),
  'promos.edit': inTheirMalls('marketing'),
  'rewards.edit': inTheirMalls('marketing'),
  'events.edit': inTheirMalls('marketing'),
  'tenants.edit': inTheirMalls('marketing'),
  'news.send': inTheirMalls('marketing'),
  'images.upload': inTheGroup('marketing'),
  'today.view': inTheirMalls('desk', 'auditor'),
  'reports.read': inTheirMalls('auditor'),
  'audit.read': inTheirMalls('auditor'),
  'team.manage': inTheirMalls(),
};

export type Permission = keyof typeof PERMISSIONS;

export const roleHolds = (role: StaffRole, permission: Permission) => role === 'manager' || PERMISSIONS[permission].roles.includes(role);
