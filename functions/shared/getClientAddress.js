import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

function getNetworkPrefix(ipv6Address) {
  const [head, tail = []] = ipv6Address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return `${[...head, ...omittedGroups, ...tail].slice(0, PREFIX_GROUP_COUNT).join(':')}::/64`;
}

/**
 * Returns the address that Google's front end appended to X-Forwarded-For. The client controls the
 * earlier entries, including the one that Express reports as `request.ip`. An IPv6 client also
 * chooses the last 64 bits of its address, so it is identified by its prefix.
 */
export function getClientAddress({ headers, socket }) {
  const address =
    headers['x-forwarded-for']?.split(',').at(-1).trim() ?? socket.remoteAddress ?? 'unknown';
  const isMappedIpv4 = address.includes('.');
  return isIPv6(address) && !isMappedIpv4 ? getNetworkPrefix(address) : address;
}
