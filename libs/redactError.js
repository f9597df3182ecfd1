const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Returns an error with only the type and stack frames of `thrownValue`. The message is dropped,
 * because it can quote an email address, a palette name or a color.
 */
export function redactError(thrownValue) {
  const { name, message, stack = '' } = thrownValue instanceof Error ? thrownValue : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
