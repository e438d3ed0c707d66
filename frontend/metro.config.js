const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Checked while resolving, which is told the platform and, unlike a transform, is never skipped for a cached result.
config.resolver.resolveRequest = (context, name, platform) => {
  const isPhoneRelease = (platform === 'ios' || platform === 'android') && !context.dev;
  if (isPhoneRelease && !/^https?:\/\/[^\s/]/.test(process.env.NIGHTLIFE_API_URL ?? ''))
    throw new Error("Set NIGHTLIFE_API_URL in frontend/.env to the server's address, as in frontend/.env.example.");
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
