const ERROR = new RangeError('"Client Work" of ana@example.com has 11 colors');
const originalHandler = ErrorUtils.getGlobalHandler();

function loadCrashReporter({ isFirebaseEnabled = true, isCollectionEnabled = true } = {}) {
  const firebase = { recordError: jest.fn(), handleUncaughtError: jest.fn() };
  const loadCrashlytics = jest.fn(() => ({
    recordError: (_, error) => firebase.recordError(error),
    getCrashlytics() {
      ErrorUtils.setGlobalHandler(firebase.handleUncaughtError);
      return { isCrashlyticsCollectionEnabled: isCollectionEnabled };
    }
  }));
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { isFirebaseEnabled } } }));
  jest.doMock('@react-native-firebase/crashlytics', loadCrashlytics);
  return { ...require('../../device/crashReporter'), firebase, loadCrashlytics };
}

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

test('a build without Firebase never loads Crashlytics', () => {
  const { crashReporter, loadCrashlytics } = loadCrashReporter({ isFirebaseEnabled: false });
  crashReporter.recordError(ERROR);
  expect(loadCrashlytics).not.toHaveBeenCalled();
});

test('a recorded error reaches Crashlytics without its message', () => {
  const { crashReporter, firebase } = loadCrashReporter();
  crashReporter.recordError(ERROR);
  expect(firebase.recordError.mock.lastCall[0].message).toBe('RangeError');
});

test('an uncaught error reaches Crashlytics without its message', () => {
  const { firebase } = loadCrashReporter();
  ErrorUtils.getGlobalHandler()(ERROR, true);
  const [error, isFatal] = firebase.handleUncaughtError.mock.lastCall;
  expect([error.message, isFatal]).toEqual(['RangeError', true]);
});

test('an uncaught error keeps its message in a build that collects nothing', () => {
  const { firebase } = loadCrashReporter({ isCollectionEnabled: false });
  ErrorUtils.getGlobalHandler()(ERROR, true);
  expect(firebase.handleUncaughtError).toHaveBeenCalledWith(ERROR, true);
});
