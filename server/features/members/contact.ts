import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { parsePhoneNumberFromString as parseMobile } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { contactOf } from '../../../domain/api/auth';
import type { Channel } from '../../platform/delivery/codeDelivery';
import { refusal } from '../../platform/refusals/Refusal';

/** An address in the one spelling that is stored. */
export interface Contact {
  channel: Channel;
  address: string;
}

const emailSchema = z.email().max(254);

/** Contacts and chat apps put direction marks around what is copied from them. */
const visiblePart = (typed: string) => typed.replace(/\p{Cf}/gu, '').trim();

/** `0812…`, `+62 812-…` and `62812…` all become `+62812…`. Null for what is no phone number. */
export function normalizePhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(visiblePart(typed), { defaultCountry: 'ID', extract: false });
  return phone?.isValid() ? phone.number : null;
}

/** For a stored number. Undefined for a landline, and for a premium, satellite or other service number. */
export function countryOfMobile(phone: string): string | undefined {
  const mobile = parseMobile(phone);
  return mobile?.isValid() ? mobile.country : undefined;
}

export function normalizeEmail(typed: string): string | null {
  return emailSchema.safeParse(visiblePart(typed).toLowerCase()).data ?? null;
}

export function contactFrom({ email, phone }: { email?: string; phone?: string }): Contact {
  if (email !== undefined && phone === undefined) {
    const address = normalizeEmail(email);
    if (address) return { channel: 'email', address };
    throw refusal(422, 'invalid_contact.email');
  }
  if (phone !== undefined && email === undefined) {
    const address = normalizePhone(phone);
    if (address) return { channel: 'phone', address };
    throw refusal(422, 'invalid_contact.phone');
  }
  throw refusal(422, 'invalid_contact.either');
}

export const contactFromAddress = (typed: string) => contactFrom(contactOf(typed));
