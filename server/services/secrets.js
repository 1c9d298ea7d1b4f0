import { hash, randomBytes } from 'node:crypto';

// Argon2 for the secrets that people type; SHA-256 is enough for 256 random bits.
export { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';

export const generateToken = () => randomBytes(32).toString('base64url');
export const hashToken = (token) => hash('sha256', token, 'base64url');
