import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter.
const NORMALIZATION_FORM = 'NFKC';

/** Returns an argon2id hash. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(NORMALIZATION_FORM));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize(NORMALIZATION_FORM));
}
