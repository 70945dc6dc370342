import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function generateToken(byteCount: number = 32): string {
  return randomBytes(byteCount).toString('base64url');
}

/** SHA-256 in base64url, which is also PKCE's S256 transform. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** NFKC makes full-width input from a Chinese IME match. */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Argon2id with OWASP's parameters. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, normalizePassword(password));
}
