import {scrypt} from 'node:crypto';
import {generateToken, isSameSecret} from '../common/secrets';

const HASH_BYTES = 32;
const SCRYPT_COST = {N: 2 ** 14, r: 8, p: 5};

export function hashPassword(
  password: string,
  salt = generateToken(),
): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(password, salt, HASH_BYTES, SCRYPT_COST, (error, key) =>
      error ? reject(error) : resolve(`${salt}:${key.toString('base64url')}`),
    );
  });
}

export async function verifyPassword(
  password: string,
  passwordHash: string,
): Promise<boolean> {
  const [salt] = passwordHash.split(':');
  return isSameSecret(passwordHash, await hashPassword(password, salt));
}
