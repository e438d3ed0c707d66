import ipaddr from 'ipaddr.js';

/** What limits count as one address: an IPv4 address, or an IPv6 /64, since one subscriber has all of that. */
export function networkOf(ip: string): string {
  // A trusted proxy may pass on any text.
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
