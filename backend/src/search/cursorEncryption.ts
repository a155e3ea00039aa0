// A people search's cursor holds a profile number, which would tell a client how many members had joined by then.
import { createCipheriv, createDecipheriv } from 'node:crypto';
import type { Config } from '../core/config';
import { computeKeyedHash } from '../core/keyedHash';

// AES key wrap (RFC 3394) with its default IV is authenticated and needs no nonce.
const ALGORITHM = 'id-aes256-wrap';
const IV = Buffer.alloc(8, 0xa6);
// A multiple of the block size, and longer than any cursor, so the length reveals no number of digits.
const PADDED_LENGTH = 32;
const MALFORMED_CURSOR = '-';

function deriveKey(config: Config): Buffer {
  return Buffer.from(computeKeyedHash(config, 'searchCursor'), 'base64url');
}

export function encryptCursor(config: Config, cursor: string): string {
  const cipher = createCipheriv(ALGORITHM, deriveKey(config), IV);
  return Buffer.concat([cipher.update(cursor.padEnd(PADDED_LENGTH)), cipher.final()]).toString('base64url');
}

/** Text that this key did not encrypt gives a malformed cursor, which the search refuses like any other. */
export function decryptCursor(config: Config, text: string): string {
  const decipher = createDecipheriv(ALGORITHM, deriveKey(config), IV);
  try {
    const cursor = Buffer.concat([decipher.update(text, 'base64url'), decipher.final()]).toString();
    return cursor.trimEnd() || MALFORMED_CURSOR;
  } catch {
    return MALFORMED_CURSOR;
  }
}
