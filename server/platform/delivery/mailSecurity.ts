import ipaddr from 'ipaddr.js';

/** Mail that leaves the machine must be encrypted, since it holds a code and its login a password. The address's own query overrides this. */
export function mailSecurityOf(url: string): { requireTLS: boolean } {
  const { hostname, searchParams } = new URL(url);
  const asked = searchParams.get('requireTLS');
  const host = hostname.replace(/^\[|\]$/g, '').toLowerCase();
  const isThisMachine = host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
  return { requireTLS: asked === null ? !isThisMachine : asked !== 'false' };
}
