import { z } from 'zod';

/** When a person's claims of the allowance's days put them on the list. */
export const WORTH_A_LOOK = {
  nearAllowance: { claims: 3, share: 0.9, months: 2 },
  atOneTenant: { inAll: 10, onOneDay: 4 },
  consecutiveNumbers: 3,
  duplicates: 3,
  withdrawals: 3,
  corrections: 5,
  accounts: 3,
};

const SIGN_KINDS = [
  'near_allowance',
  'often_near_allowance',
  'one_tenant',
  'one_tenant_one_day',
  'consecutive_numbers',
  'duplicates',
  'withdrawals',
  'corrections',
  'one_mailbox',
  'one_device',
  'spot_check',
] as const;

/** A plain fact about a person's recent claims. Each kind uses the values that its sentence needs. */
export interface Sign {
  kind: (typeof SIGN_KINDS)[number];
  count: number;
  tenantName: string;
  amountIdr: number;
}

export const personToCheckSchema = z.object({
  /** That of their account that claimed last. */
  id: z.string(),
  name: z.string(),
  /** Each with its `sentence`, in the caller's language. */
  signs: z.array(z.object({ kind: z.enum(SIGN_KINDS), sentence: z.string() })),
});
export type PersonToCheck = z.infer<typeof personToCheckSchema>;
