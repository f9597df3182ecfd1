import pino from 'pino';

// PostgreSQL and SMTP errors quote row values and recipients, so messages are not logged.
function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    stack: error.stack?.match(/(?<=^ {4}at ).+/gm),
    cause: error.cause && serializeError(error.cause)
  };
}

/** Creates a JSON logger that writes to the stream `destination`, by default stdout. */
export function createLogger(destination) {
  return pino({ serializers: { err: serializeError } }, destination);
}
