const { readFileSync } = require('node:fs');
const { createRequire, isBuiltin } = require('node:module');
const { join } = require('node:path');
const { default: Runtime } = require('jest-runtime');
const { dependencies } = require('../../package.json');

const PACKAGES = [...Object.keys(dependencies), 'playwright-core'].map(name => `node_modules/${name}`);
const FOLDERS = ['domain', 'reader', 'server', 'locales/server', ...PACKAGES];
const SHARED = [...FOLDERS.map(folder => `${folder}/`), 'tests/browser/launchChromium.ts'].map(path => join(__dirname, '../..', path));
const NEEDS_SANDBOX = /jest\.(mock|useFakeTimers)\(/;

const sourceMaps = new Map();

/** Node's loader outlives every runtime, so it asks the latest. */
const loadTypeScriptWith = runtime => (require.extensions['.ts'] = (module, file) => module._compile(runtime.transformFile(file), file));

/**
 * Jest loads every module anew for each test file, which here costs more than most files' tests. This runtime loads the server
 * and its packages once for each worker, outside the sandbox, so that they stay compiled. A file that mocks modules or timers shares nothing.
 */
module.exports = class SharingRuntime extends Runtime {
  constructor(config, environment, resolver, transformer, cacheFS, coverage, testPath, globalConfig) {
    super(config, environment, resolver, transformer, cacheFS, coverage, testPath, globalConfig);
    loadTypeScriptWith(this);
    this.isSharing = !NEEDS_SANDBOX.test(readFileSync(testPath, 'utf8'));
    // So that `instanceof` agrees on both sides. Array and Object stay, since their literals would not follow.
    if (this.isSharing) Object.assign(environment.global, { Date, Error, Float32Array, Map, RangeError, Set, TypeError });
  }

  requireModule(from, name, options, isActual) {
    if (this.isSharing && name && !options?.isInternalModule && !isBuiltin(name)) {
      const load = createRequire(from);
      const file = load.resolve(name);
      if (SHARED.some(path => file.startsWith(path))) return load(file);
    }
    return super.requireModule(from, name, options, isActual);
  }

  /** A shared module outlives the runtime that transformed it, and a stack trace still needs its map. */
  getSourceMaps() {
    for (const [file, map] of super.getSourceMaps()) sourceMaps.set(file, map);
    return sourceMaps;
  }

  teardown() {
    this.getSourceMaps();
    super.teardown();
  }
};
