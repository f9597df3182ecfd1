export const CODE_LENGTH = 6;

export function normalizeEmail(text) {
  return text.trim().toLowerCase();
}

/** Catches an unfinished address without a request. The server decides what is valid. */
export function isCompleteEmail(email) {
  return /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(email);
}

/** Returns up to six digits from typed or pasted `text`, such as "Your code is 123 456." */
export function parseCode(text) {
  // NFKC converts the full-width digits of East Asian keyboards.
  const normalized = text.normalize('NFKC');
  const codeText = normalized.match(/\b\d{3}[\s-]?\d{3}\b/)?.[0] ?? normalized;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
