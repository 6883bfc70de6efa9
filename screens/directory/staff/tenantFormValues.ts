import { z } from 'zod';
import { type StaffTenant, staffTenantFieldsSchema, WEEKDAYS } from '../../../domain/malls/tenant';

export const USUAL_HOURS = { open: '10:00', close: '22:00' };

export const tenantFormSchema = staffTenantFieldsSchema.omit({ mapNodeId: true }).extend({
  aliases: z
    .string()
    .transform(lines => lines.split('\n').filter(line => line.trim()))
    .pipe(staffTenantFieldsSchema.shape.aliases),
  isArchived: z.boolean(),
});
export type TenantFormInput = z.input<typeof tenantFormSchema>;
export type TenantFormOutput = z.output<typeof tenantFormSchema>;

export function formValuesOf(tenant: StaffTenant | undefined): Partial<TenantFormInput> {
  if (tenant) return { ...tenant, aliases: tenant.aliases.join('\n') };
  const hours = Object.fromEntries(WEEKDAYS.map(day => [day, USUAL_HOURS]));
  return { name: '', description: '', unit: '', hours, logoKey: null, aliases: '', outletText: null, earnsOn: 'sales', isArchived: false };
}
