import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Returns the IV, the ciphertext and the authentication tag as one base64 string. */
export function encryptToken(token: string, key: Buffer): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  const parts = [iv, cipher.update(token), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

/** Returns undefined if the token was altered, or encrypted with another key. */
export function decryptToken(encryptedToken: string, key: Buffer): string | undefined {
  const bytes = Buffer.from(encryptedToken, 'base64');
  try {
    const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_LENGTH));
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    const ciphertext = bytes.subarray(IV_LENGTH, -TAG_LENGTH);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  } catch {
    return undefined;
  }
}
