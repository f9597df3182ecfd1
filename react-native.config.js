const { isFirebaseEnabled } = require('./plugins/firebase');

const NOT_LINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: isFirebaseEnabled
    ? {}
    : { '@react-native-firebase/app': NOT_LINKED, '@react-native-firebase/crashlytics': NOT_LINKED }
};
