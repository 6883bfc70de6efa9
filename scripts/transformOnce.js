// Metro's transformer for `npm run bundle:phones`, which bundles for Android and iOS in one process.
// Only a file that asks which platform it is on compiles differently for the two, so every other is compiled once.
const expo = require(require('expo/metro-config').unstable_transformerPath);

const ASKS_FOR_PLATFORM = /Platform|EXPO_OS/;
const compiled = new Map();

function transform(config, root, file, source, options) {
  const compile = () => expo.transform(config, root, file, source, options);
  if (options.type === 'asset' || ASKS_FOR_PLATFORM.test(source)) return compile();
  const key = JSON.stringify([file, { ...options, platform: null }]);
  if (!compiled.has(key)) compiled.set(key, compile());
  return compiled.get(key);
}

module.exports = { ...expo, transform };
