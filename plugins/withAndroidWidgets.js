const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { setManifestElement } = require('./manifestElements');

const KOTLIN_PACKAGE = 'app.fandeck.widget';
const PROVIDERS_BY_SIZE = {
  small: 'SmallWidgetProvider',
  medium: 'MediumWidgetProvider',
  large: 'LargeWidgetProvider'
};

function createIntentFilter(action) {
  return [{ action: [{ $: { 'android:name': `android.appwidget.action.${action}` } }] }];
}

function createProviderReceiver(size, className) {
  return {
    $: {
      'android:name': `${KOTLIN_PACKAGE}.${className}`,
      'android:label': `@string/widget_${size}`,
      'android:exported': 'false'
    },
    'intent-filter': createIntentFilter('APPWIDGET_UPDATE'),
    'meta-data': [
      {
        $: {
          'android:name': 'android.appwidget.provider',
          'android:resource': `@xml/widget_${size}`
        }
      }
    ]
  };
}

/** Declares the receivers and the settings activity of modules/fandeck-widget. */
module.exports = function withAndroidWidgets(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [size, className] of Object.entries(PROVIDERS_BY_SIZE)) {
      setManifestElement(application, 'receiver', createProviderReceiver(size, className));
    }
    setManifestElement(application, 'receiver', {
      $: { 'android:name': `${KOTLIN_PACKAGE}.NextPaletteReceiver`, 'android:exported': 'false' }
    });
    setManifestElement(application, 'activity', {
      $: {
        'android:name': `${KOTLIN_PACKAGE}.WidgetSettingsActivity`,
        'android:label': '@string/widget_settings',
        'android:theme': '@style/Theme.Fandeck.WidgetSettings',
        'android:exported': 'true'
      },
      'intent-filter': createIntentFilter('APPWIDGET_CONFIGURE')
    });
    return modConfig;
  });
};
