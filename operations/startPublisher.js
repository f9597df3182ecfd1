import { shallow } from 'zustand/vanilla/shallow';

const STARTUP_DELAY_MS = 2000;
const DEBOUNCE_DELAY_MS = 300;

/**
 * Calls `publish(inputs)` after start-up, and then whenever a change in `stores` changes a property
 * of `selectInputs()`. Calls are debounced and never overlap. The next change retries a failure.
 * Returns a function that stops publishing.
 */
export function startPublisher({ stores, selectInputs, publish }) {
  let inputs = selectInputs();
  let lastPublication = Promise.resolve();
  let timerId = setTimeout(enqueuePublication, STARTUP_DELAY_MS);

  function enqueuePublication() {
    lastPublication = lastPublication
      .then(() => publish(inputs))
      .catch((error) => console.warn(`${publish.name} failed`, error));
  }

  function handleStoreChange() {
    const nextInputs = selectInputs();
    if (shallow(inputs, nextInputs)) return;
    inputs = nextInputs;
    clearTimeout(timerId);
    timerId = setTimeout(enqueuePublication, DEBOUNCE_DELAY_MS);
  }

  const unsubscribeCallbacks = stores.map((store) => store.subscribe(handleStoreChange));
  return function stopPublisher() {
    clearTimeout(timerId);
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}
