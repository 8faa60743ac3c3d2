import { createHmac, createSecretKey } from 'node:crypto';

/** Hashes a value that is too short to survive a plain hash, such as a card, ID or phone number. */
export type KeyedHasher = (value: string) => Buffer;

export function createKeyedHasher(secret: string): KeyedHasher {
  const key = createSecretKey(secret, 'utf8');
  return (value) => createHmac('sha256', key).update(value).digest();
}
