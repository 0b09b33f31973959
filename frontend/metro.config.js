const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const rules = path.join(__dirname, '..', 'rules');
const server = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

config.watchFolders = [...config.watchFolders, rules];
// The same `#rules/…` names that the server resolves through the root package.json.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.startsWith('#rules/') ? path.join(rules, name.slice(7)) : name,
    platform,
  );

// The address is written into the code, so what was cached for another one is no use.
config.cacheVersion += server;

// Phones refuse plain HTTP in a release, which would install and then reach nothing.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, bundle, ...rest) => {
  if (!bundle.dev && bundle.platform !== 'web' && !(server.startsWith('https://') && URL.canParse(server)))
    throw new Error(
      `A release needs an https:// address as EXPO_PUBLIC_SERVER_URL in frontend/.env, not "${server}".`,
    );
  return getTransformOptions(entries, bundle, ...rest);
};

module.exports = config;
