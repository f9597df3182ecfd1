import { hash } from 'node:crypto';

/** Returns the hexadecimal SHA-256 digest of `text`. */
export function hashText(text) {
  return hash('sha256', text);
}
