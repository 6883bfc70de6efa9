/**
 * The `jest` script has V8 optimise only the hottest WebAssembly: a test's database or reader is gone before the rest would pay off.
 * What a test starts gets the same flags. What a benchmark starts gets none.
 */
export const WASM_FLAGS = process.execArgv.filter(flag => flag.startsWith('--wasm-'));
