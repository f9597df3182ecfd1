const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/**
 * Calls discardRedeliveredIntent (modules/fandeck-links) from MainActivity. A lifecycle listener
 * cannot do this, because MainActivity passes a null savedInstanceState to its listeners.
 */
module.exports = function withSingleIntentDelivery(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '    app.fandeck.links.discardRedeliveredIntent(this, savedInstanceState)',
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'fandeck-links',
      comment: '    //'
    }).contents;
    return modConfig;
  });
};
