import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sends `state` to every listener that has subscribed to the mocked AppState in this test. */
export function emitAppState(state) {
  return act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener(state);
    }
  });
}

beforeEach(() => AppState.addEventListener.mockClear());
