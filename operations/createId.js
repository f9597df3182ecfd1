import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

export function createId() {
  // Hermes has no global `crypto` for uuid to read.
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
