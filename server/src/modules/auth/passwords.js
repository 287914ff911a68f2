import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether they type an accented letter as one code point or two.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

/** Hashes with the library's default, Argon2id with 19 MiB and two passes. */
export function hashPassword(password) {
  return hash(normalizePassword(password));
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(password, passwordHash) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}
