module.exports = ({ name, ios }) => ({
  type: 'widget',
  name: 'PaletteWidgetExtension',
  displayName: name,
  bundleIdentifier: '.widget',
  deploymentTarget: ios.deploymentTarget,
  entitlements: {
    'com.apple.security.application-groups':
      ios.entitlements['com.apple.security.application-groups']
  }
});
