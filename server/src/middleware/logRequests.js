/** Logs one line per request, without its query, headers, body or IP address. */
export function logRequests(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    const { method, path } = request;
    response.on('close', () => {
      const err = response.locals.error;
      // The status is null when the client disconnected before the response.
      const status = response.headersSent ? response.statusCode : null;
      const durationMs = Math.round(performance.now() - startTime);
      logger[err ? 'error' : 'info']({ method, path, status, durationMs, err }, 'request');
    });
    next();
  };
}
