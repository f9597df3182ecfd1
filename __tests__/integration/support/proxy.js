import { once } from 'node:events';
import http from 'node:http';

/** One device's connection to `serverUrl`, with the faults of a mobile network. */
export async function startProxy(serverUrl) {
  let interceptor = null;

  const proxy = {
    isOffline: false,
    /** The method and path of every request received. */
    requests: [],

    /**
     * Calls `callback` once, after the server has handled a request to `pathPrefix` and before the
     * device gets the response. Its argument is a function that drops the response.
     */
    interceptResponse(pathPrefix, callback) {
      interceptor = { pathPrefix, callback };
    },

    dropResponse(pathPrefix) {
      proxy.interceptResponse(pathPrefix, (dropResponse) => dropResponse());
    },

    clearFaults() {
      proxy.isOffline = false;
      interceptor = null;
    }
  };

  const server = http.createServer((request, response) => {
    proxy.requests.push(`${request.method} ${request.url.split('?')[0]}`);
    if (proxy.isOffline) {
      response.destroy();
      return;
    }
    const { method, headers } = request;
    const upstream = http.request(serverUrl + request.url, { method, headers });
    upstream.on('error', () => response.destroy());
    upstream.on('response', async (upstreamResponse) => {
      if (interceptor && request.url.startsWith(interceptor.pathPrefix)) {
        const { callback } = interceptor;
        interceptor = null;
        await callback(() => response.destroy());
      }
      response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      upstreamResponse.pipe(response);
    });
    request.pipe(upstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    }
  });
}
