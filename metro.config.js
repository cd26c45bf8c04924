// Configures the release entry. The entries in dev/ have configurations of their own.
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// @hookform/resolvers loads react-hook-form with `require`, which would bundle a second copy.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport || moduleName === 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
