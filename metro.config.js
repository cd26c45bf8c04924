// Configures the release entry. The entries in dev/ have configurations of their own.
const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Xcode and Gradle bundle the app through this Expo command.
const isNativeBuild = process.argv.includes('export:embed');

if (isNativeBuild && process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's https:// origin, but is ${apiUrl || 'not set'}`,
  );
}

const config = getDefaultConfig(__dirname);

// @hookform/resolvers loads react-hook-form with `require`, which would bundle a second copy.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport || moduleName === 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
