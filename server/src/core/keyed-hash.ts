import { createHmac, createSecretKey } from 'node:crypto';

/** The hexadecimal HMAC of a value too short for a plain hash: a card, ID or phone number. */
export type KeyedHasher = (value: string) => string;

export function createKeyedHasher(secret: string): KeyedHasher {
  const key = createSecretKey(secret, 'utf8');
  return (value) => createHmac('sha256', key).update(value).digest('hex');
}
