import { createStore } from 'zustand/vanilla';
import { parseLink } from '../libs/links';

/** Queues incoming links until the data has loaded and the navigator can open them. */
export function createLinkStore({ links }) {
  return createStore((set) => {
    function enqueueUrl(url) {
      const link = url && parseLink(url);
      if (link) set(({ pendingLinks }) => ({ pendingLinks: [...pendingLinks, link] }));
    }

    return {
      pendingLinks: [],

      /** Enqueues the launch link and every later one. Returns a function that unsubscribes. */
      subscribeToLinks() {
        links.getInitialUrl().then(enqueueUrl);
        return links.subscribe(enqueueUrl);
      },

      removeLink(link) {
        set(({ pendingLinks }) => ({ pendingLinks: pendingLinks.filter((item) => item !== link) }));
      }
    };
  });
}
