import { z } from 'zod';
import { idSchema } from '../api/schemas';
import { type Permission, roleHolds, STAFF_ROLES } from './permissions';

/** A member's one role in a mall. Only a cashier has a tenant. */
export const grantSchema = z.object({ mallId: z.string(), role: z.enum(STAFF_ROLES), tenantId: z.string().nullable() });
export type Grant = z.infer<typeof grantSchema>;

export const roleChoiceSchema = z.object({ role: grantSchema.shape.role, tenantId: idSchema.nullish() });
export type RoleChoice = z.infer<typeof roleChoiceSchema>;

export const teamMemberSchema = grantSchema.extend({
  id: z.string(),
  memberId: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  tenantName: z.string().nullable(),
  /** Their role is paused meanwhile. */
  isSuspended: z.boolean().default(false),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const mallsWith = (grants: Grant[], permission: Permission) =>
  grants.filter(({ role }) => roleHolds(role, permission)).map(({ mallId }) => mallId);

export const isOnlyCashier = (grants: Grant[]) => grants.length > 0 && grants.every(({ role }) => role === 'cashier');

/** False for a cashier of another tenant of that mall. Customer service has no id, so no cashier stands there. */
export const mayStandAt = (grants: Grant[], counter: { id: string | null; mallId: string }) =>
  !grants.some(({ mallId, tenantId }) => mallId === counter.mallId && tenantId !== null && tenantId !== counter.id);
