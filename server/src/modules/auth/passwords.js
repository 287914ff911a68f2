import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import { createFieldError } from '../../common/errors.js';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
// Each running hash holds 19 MiB and one of libuv's four threads.
const limitHashes = pLimit(3);

// Keyboards differ in whether they type an accented letter as one code point or two.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

export function isSamePassword(firstPassword, secondPassword) {
  return normalizePassword(firstPassword) === normalizePassword(secondPassword);
}

/** Hashes with the library's default, Argon2id with 19 MiB and two passes. */
export function hashPassword(password) {
  return limitHashes(() => hash(normalizePassword(password)));
}

/** Hashes a password that a user has chosen, unless it is a common one. */
export function hashNewPassword(password) {
  if (COMMON_PASSWORDS.has(normalizePassword(password).toLowerCase())) {
    throw createFieldError({
      name: 'password',
      rule: 'commonPassword',
      message: 'must not be a commonly used password',
    });
  }
  return hashPassword(password);
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(password, passwordHash) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return limitHashes(() => verify(passwordHash, normalizePassword(password)));
}
