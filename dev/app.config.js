const path = require('node:path');
const { getConfig } = require('expo/config');

// The native project is generated from the root config; the bundler needs only these fields.
const { exp } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });
const { name, slug, scheme, version, platforms, extra } = exp;

module.exports = { name, slug, scheme, version, platforms, extra };
