import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hash,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
  type Hmac,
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

/** Uses the first 32 digits of `hex`. */
export function formatUuid(hex: string): string {
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20, 32)}`;
}

export function createSecrets(secretKey: string): Secrets {
  const hashKey = deriveKey(secretKey, 'hash');
  const sealKey = deriveKey(secretKey, 'seal');

  function startHmac(purpose: string, value: string): Hmac {
    return createHmac('sha256', hashKey).update(`${purpose}:${value}`);
  }

  function computeId(purpose: string, value: string): string {
    return formatUuid(startHmac(purpose, value).digest('hex'));
  }

  return {
    keyFingerprint: startHmac('fingerprint', '').digest('hex'),
    computeHash: (purpose, value) => startHmac(purpose, value).digest(),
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
