import { createHmac, createSecretKey } from 'node:crypto';

/**
 * Returns the hexadecimal HMAC of a card, ID or phone number, whose unkeyed hash could be
 * brute-forced.
 */
export type KeyedHasher = (value: string) => string;

export function createKeyedHasher(secret: string): KeyedHasher {
  const key = createSecretKey(secret, 'utf8');
  return (value) => createHmac('sha256', key).update(value).digest('hex');
}
