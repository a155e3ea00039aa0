import { createHmac } from 'node:crypto';
import type { Config } from './config';

/** Lets the database match an address or a code that it must not be able to reveal. */
export function computeKeyedHash(config: Config, ...parts: string[]): string {
  return createHmac('sha256', config.secretKey).update(JSON.stringify(parts)).digest('base64url');
}
