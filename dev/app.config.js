const path = require('node:path');
const { getConfig } = require('expo/config');

// Config plugins only affect the native project, which is generated from the root config.
const { plugins, _internal, ...config } = getConfig(path.resolve(__dirname, '..'), {
  skipPlugins: true,
}).exp;

module.exports = config;
