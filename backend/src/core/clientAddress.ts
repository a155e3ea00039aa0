import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';
import proxyAddr from 'proxy-addr';
import type { Config } from './config';

const IPV6_NETWORK_PART_COUNT = 4;

const isPrivateAddress = proxyAddr.compile(['loopback', 'linklocal', 'uniquelocal']);

/** Some proxies append the client's port: `203.0.113.7:51234` or `[2001:db8::1]:51234`. */
function removePort(address: string): string {
  return address.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
}

/** Returns the key that identifies a client in limits: an IPv4 address, or the /64 of an IPv6 address. */
export function resolveClientAddress(
  request: IncomingMessage,
  { trustedProxyCount }: Pick<Config, 'trustedProxyCount'>,
): string {
  const forwardedAddress = proxyAddr(
    request,
    trustedProxyCount === null ? isPrivateAddress : (_address, hop) => hop < trustedProxyCount,
  ) as string | undefined;
  // A socket that has already closed has no address.
  const text = removePort(forwardedAddress ?? '');
  if (!ipaddr.isValid(text)) return 'unknown';

  const address = ipaddr.process(text);
  if (address instanceof ipaddr.IPv4) return address.toString();
  // A subscriber owns a whole /64 and can use a new address in it for every request.
  return `${address.toNormalizedString().split(':').slice(0, IPV6_NETWORK_PART_COUNT).join(':')}::/64`;
}
