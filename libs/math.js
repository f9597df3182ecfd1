export function clamp(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns `value` modulo `modulus` in [0, modulus), also for a negative `value`. */
export function wrapAround(value, modulus) {
  'worklet';
  return ((value % modulus) + modulus) % modulus;
}
