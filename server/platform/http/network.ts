import ipaddr from 'ipaddr.js';

/** Whom an IP address counts as. A subscriber has a whole IPv6 /64 to choose from, and some proxies add the port. */
export function networkOf(ip: string): string {
  const bare = ip.replace(/^\[(.*)\].*$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(bare)) return 'unknown';
  const address = ipaddr.process(bare);
  return address instanceof ipaddr.IPv6 ? `${address.parts.slice(0, 4).join(':')}/64` : address.toString();
}
