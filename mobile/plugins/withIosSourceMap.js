const { withXcodeProject } = require('expo/config-plugins');

/**
 * Has an iOS release build write a source map, as Android's does. Hermes then leaves its debug tables,
 * about 1 MB, out of the bundle.
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return mod;
  });
