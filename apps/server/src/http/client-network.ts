import ipaddr from 'ipaddr.js';

/** Returns what a limit per address counts. One IPv6 subscriber can use every address of a /64. */
export function getClientNetwork(ip: string): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
