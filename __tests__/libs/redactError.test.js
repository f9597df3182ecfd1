import { redactError } from '../../libs/redactError';

const FRAME = '    at savePalette (address at index.android.bundle:1:2048)';

test.each([
  ['one line', 'Cannot save "Client Work"'],
  ['a line that resembles a stack frame', 'Cannot save\n    at Dusk'],
  ['nothing', '']
])('keeps only the type and frames of an error whose message has %s', (_, message) => {
  const error = Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${FRAME}` });
  const { name, message: redactedMessage, stack } = redactError(error);
  expect([name, redactedMessage, stack]).toEqual(['TypeError', 'TypeError', `TypeError\n${FRAME}`]);
});

test('drops the other properties of an error', () => {
  const error = Object.assign(new Error('Request failed'), { email: 'ana@example.com' });
  expect(redactError(error)).not.toHaveProperty('email');
});

test.each([['ana@example.com'], [{ name: 'Client Work' }], [null]])(
  'replaces the thrown value %j with a plain error',
  (thrownValue) => {
    expect(redactError(thrownValue).message).toBe('Error');
  }
);
