// Registers mocks of the native modules that device/ calls. Import this file before device/.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const emitter = new EventEmitter();

/** What the native side holds. It is reset before each test. */
export const nativeState = {};

export const emitNativeEvent = (eventName) => emitter.emit(eventName);

function addListener(eventName, listener) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

export const nativeModules = {
  ExpoQuickActions: { setItems: jest.fn(async () => {}) },
  ExpoSharing: {
    getSharedPayloads: () => nativeState.sharedPayloads,
    getResolvedSharedPayloadsAsync: async () => nativeState.sharedPayloads,
    clearSharedPayloads() {
      nativeState.sharedPayloads = [];
    }
  },
  FandeckLinks: {
    addListener,
    async takePendingLink() {
      const { pendingLink } = nativeState;
      nativeState.pendingLink = null;
      return pendingLink;
    }
  },
  FandeckSearch: { putItems: jest.fn(), removeItems: jest.fn(), removeAllItems: jest.fn() },
  FandeckWidget: { publishSnapshot: jest.fn() }
};

if (Platform.OS === 'android') {
  nativeModules.FandeckHinge = { addListener, getHinge: () => nativeState.hinge };
  Object.assign(nativeModules.FandeckWidget, { isPinSupported: () => true, requestPin: jest.fn() });
}

Object.assign(globalThis.expo.modules, nativeModules);

// expo-linking ships a stateless mock of its native module, which would take precedence above.
const mockLinking = {
  addEventListener: addListener,
  getLinkingURL: () => nativeState.linkingUrl,
  clearInitialURL() {
    nativeState.linkingUrl = null;
  }
};
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), ...mockLinking }));

beforeEach(() => {
  emitter.removeAllListeners();
  Object.assign(nativeState, {
    linkingUrl: null,
    pendingLink: null,
    sharedPayloads: [],
    hinge: null
  });
});
