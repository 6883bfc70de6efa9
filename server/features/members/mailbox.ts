import normalizeEmail from 'validator/lib/normalizeEmail';

/**
 * One spelling for all the addresses that reach a mailbox. The library knows the large providers' rules. A `+tag` is dropped at any
 * domain, since a company's own is usually hosted by one of them.
 */
export function mailboxOf(address: string): string {
  const untagged = address.replace(/(?<=^[^+]+)\+.*(?=@)/, '');
  return normalizeEmail(untagged) || untagged;
}
