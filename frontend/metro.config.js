const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const rules = path.join(__dirname, '..', 'rules');

config.watchFolders = [...config.watchFolders, rules];
// The same `#rules/…` names that the server resolves through the root package.json.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.startsWith('#rules/') ? path.join(rules, name.slice(7)) : name,
    platform,
  );

module.exports = config;
