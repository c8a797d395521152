import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';

import type { Context } from './context';

const NONCE_BYTES = 12;
const AUTH_TAG_BYTES = 16;

export function hashText(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}

/** For values that are few enough to enumerate, such as phone numbers and codes. */
export function hashWithSecretKey({ ports }: Pick<Context, 'ports'>, text: string): Buffer {
  return createHmac('sha256', ports.settings.secretKey).update(text).digest();
}

export function hashPhone(context: Context, phone: string): Buffer {
  return hashWithSecretKey(context, `phone:${phone}`);
}

export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hashText(actual), hashText(expected));
}

export function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

function deriveEncryptionKey(context: Context): Buffer {
  return hashWithSecretKey(context, 'photo-encryption');
}

/** Returns the AES-256-GCM nonce, ciphertext and tag, in that order. */
export function encryptBytes(context: Context, plaintext: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', deriveEncryptionKey(context), nonce);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptBytes(context: Context, encrypted: Buffer): Buffer {
  const nonce = encrypted.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv('aes-256-gcm', deriveEncryptionKey(context), nonce);
  decipher.setAuthTag(encrypted.subarray(-AUTH_TAG_BYTES));
  const ciphertext = encrypted.subarray(NONCE_BYTES, -AUTH_TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}
