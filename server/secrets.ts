import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The input is random and long, so the hash needs no salt or key stretching. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the IV, the ciphertext and the authentication tag, concatenated, in base64. */
export function encryptJson(key: Buffer, value: object): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(CIPHER, key, iv);
  const parts = [iv, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

/** Throws unless `encryptJson` produced `encrypted` with the same key. */
export function decryptJson<T>(key: Buffer, encrypted: string): T {
  const bytes = Buffer.from(encrypted, 'base64');
  const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_LENGTH), {
    authTagLength: AUTH_TAG_LENGTH,
  }).setAuthTag(bytes.subarray(-AUTH_TAG_LENGTH));
  const parts = [decipher.update(bytes.subarray(IV_LENGTH, -AUTH_TAG_LENGTH)), decipher.final()];
  return JSON.parse(Buffer.concat(parts).toString()) as T;
}
