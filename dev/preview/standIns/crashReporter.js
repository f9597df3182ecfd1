export const crashReporter = {
  recordError(error) {
    console.error('Crash report:', error);
  }
};
