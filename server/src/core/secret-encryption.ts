import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

function deriveKey(secret: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', 'ochava secret encryption', KEY_LENGTH));
}

/** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
export function encryptText(text: string, secret: string): Buffer {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secret), nonce);
  return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

/** Returns undefined if `encrypted` was made with another secret. */
export function decryptText(encrypted: Buffer, secret: string): string | undefined {
  const nonce = encrypted.subarray(0, NONCE_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(secret), nonce);
  decipher.setAuthTag(encrypted.subarray(-TAG_LENGTH));
  const text = decipher.update(encrypted.subarray(NONCE_LENGTH, -TAG_LENGTH));
  try {
    return Buffer.concat([text, decipher.final()]).toString();
  } catch {
    return undefined;
  }
}
