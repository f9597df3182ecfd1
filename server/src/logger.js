import pino from 'pino';
import pinoHttp from 'pino-http';

// PostgreSQL and SMTP errors quote row values and recipients, so messages are not logged.
function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    stack: error.stack?.match(/(?<=^ {4}at ).+/gm),
    cause: error.cause && serializeError(error.cause)
  };
}

const serializers = {
  err: serializeError,
  req: (request) => ({ method: request.method, path: request.path }),
  res: (response) => ({ statusCode: response.statusCode })
};

/** Creates a JSON logger that writes to the stream `destination`, by default stdout. */
export function createLogger(destination) {
  return pino({ serializers }, destination);
}

export function logRequests(logger) {
  return pinoHttp({ logger, serializers, wrapSerializers: false });
}
