import { createFakeLinks } from './createFakeLinks';

/** `?link=<encoded link>` simulates a cold start, and `emitUrl` a warm start. */
export const links = createFakeLinks(new URLSearchParams(window.location.search).get('link'));
