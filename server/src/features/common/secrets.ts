import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hash,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const TOKEN_BYTES = 32;

export interface Secrets {
  keyFingerprint: string;
  /** An HMAC of `value`. Hashes with different purposes never match. */
  computeHash(purpose: string, value: string): Buffer;
  /** `computeHash`, truncated and formatted as a UUID. */
  computeId(purpose: string, value: string): string;
  /** The keyed digest of a normalised ID number. */
  getPersonId(idNumber: string): string;
  sealText(text: string): Buffer;
  unsealText(sealed: Buffer): string;
}

function deriveKey(secretKey: string, purpose: string): KeyObject {
  return createSecretKey(
    Buffer.from(hkdfSync('sha256', secretKey, 'lutong', purpose, KEY_BYTES)),
  );
}

export function createSecrets(secretKey: string): Secrets {
  const hashKey = deriveKey(secretKey, 'hash');
  const sealKey = deriveKey(secretKey, 'seal');

  function computeHash(purpose: string, value: string): Buffer {
    return createHmac('sha256', hashKey).update(`${purpose}:${value}`).digest();
  }

  function computeId(purpose: string, value: string): string {
    return computeHash(purpose, value)
      .toString('hex', 0, 16)
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  return {
    keyFingerprint: computeHash('fingerprint', '').toString('hex'),
    computeHash,
    computeId,
    getPersonId: idNumber => computeId('person', idNumber),
    sealText(text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, nonce);
      return Buffer.concat([
        nonce,
        cipher.update(text),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    unsealText(sealed) {
      const decipher = createDecipheriv(
        CIPHER,
        sealKey,
        sealed.subarray(0, NONCE_BYTES),
      );
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      const ciphertext = sealed.subarray(NONCE_BYTES, -TAG_BYTES);
      return Buffer.concat([
        decipher.update(ciphertext),
        decipher.final(),
      ]).toString();
    },
  };
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Compares in constant time, whatever the lengths. */
export function isSameSecret(expected: string, actual: string): boolean {
  return timingSafeEqual(hashToken(expected), hashToken(actual));
}
