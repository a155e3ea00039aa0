import { resolveClientAddress } from '@crewfolk/backend/core/clientAddress';
import { loadConfig } from '@crewfolk/backend/core/config';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function resolveAddress(remoteAddress, forwardedFor, env) {
  const config = loadConfig({
    DATABASE_URL: 'unused',
    MEDIA_DIR: 'unused',
    SECRET_KEY: 's'.repeat(32),
    ...env,
  });
  return resolveClientAddress(
    { socket: { remoteAddress }, headers: { 'x-forwarded-for': forwardedFor } },
    config,
  );
}

test.each([
  ['a direct client', '203.0.113.7', undefined, '203.0.113.7'],
  ['a direct client that forges the header', '203.0.113.7', '198.51.100.1', '203.0.113.7'],
  ['a client behind a loopback proxy', '127.0.0.1', '203.0.113.7', '203.0.113.7'],
  ['a client behind two private proxies', '::ffff:10.0.0.2', '203.0.113.7, 192.168.1.4', '203.0.113.7'],
  ['a proxied client that forges the header', '::1', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['an IPv4-mapped client', '::ffff:203.0.113.7', undefined, '203.0.113.7'],
  ['a client forwarded with its port', '10.0.0.2', '203.0.113.7:51234', '203.0.113.7'],
  ['an IPv6 client forwarded with its port', '10.0.0.2', '[2001:DB8::1]:51234', '2001:db8:0:0::/64'],
  ['a malformed header', '10.0.0.2', 'not-an-address', 'unknown'],
  ['a closed socket', undefined, undefined, 'unknown'],
])('by default, resolves %s', (_name, remoteAddress, forwardedFor, expected) => {
  expect(resolveAddress(remoteAddress, forwardedFor)).toBe(expected);
});

test.each([
  ['0', '10.0.0.2'],
  ['1', '198.51.100.1'],
  ['2', '203.0.113.7'],
])('TRUSTED_PROXY_COUNT=%s trusts that many proxies', (TRUSTED_PROXY_COUNT, expected) => {
  expect(resolveAddress('10.0.0.2', '203.0.113.7, 198.51.100.1', { TRUSTED_PROXY_COUNT })).toBe(expected);
});

test('every address in an IPv6 /64 is one client', () => {
  const interfaceIds = fc.array(fc.nat(0xffff), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(interfaceIds, (parts) => {
      const address = `2001:db8:1:2:${parts.map((part) => part.toString(16)).join(':')}`;
      expect(resolveAddress(address)).toBe('2001:db8:1:2::/64');
    }),
    { seed: 1 },
  );
});
