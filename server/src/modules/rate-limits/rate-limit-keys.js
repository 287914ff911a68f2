import { hash } from 'node:crypto';
import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_GROUP_COUNT = 4;

/** Keys are hashed, because their parts include emails and IP addresses. */
export function buildRateLimitKey(...parts) {
  return hash('sha256', JSON.stringify(parts), 'base64url');
}

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, all of which one client controls. */
export function getClientNetwork(ipAddress) {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, IPV6_NETWORK_GROUP_COUNT).join(':')
    : address.toString();
}
