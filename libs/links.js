const SCHEME = 'fandeck';
const LINK_PATTERN = new RegExp(`^${SCHEME}:/*([^/?#]*)/?([^/?#]*)[^?]*(?:\\?(.*))?$`, 'i');

/** Returns `fandeck://<action>[/<id>][?<other parameters>]`. */
export function createLink(action, { id, ...parameters } = {}) {
  const query = new URLSearchParams(parameters).toString();
  return `${SCHEME}://${action}${id ? `/${id}` : ''}${query ? `?${query}` : ''}`;
}

/** Returns `{ action, parameters }`, or null when `url` has another scheme. */
export function parseLink(url) {
  const match = LINK_PATTERN.exec(url.trim());
  if (!match) return null;
  const [, action, id, query] = match;
  const parameters = Object.fromEntries(new URLSearchParams(query ?? ''));
  if (id) parameters.id = id.toLowerCase();
  return { action: action.toLowerCase(), parameters };
}
