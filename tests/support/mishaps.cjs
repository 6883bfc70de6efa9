// Loaded into a program under test with `--require`. The JSON file that MISHAPS names says what is wrong with its machine just now.
const fs = require('node:fs');

const { readFileSync, writeSync, openSync } = fs;
let mishaps;
const look = () => (mishaps = JSON.parse(readFileSync(process.env.MISHAPS, 'utf8')));
look();
setInterval(look, 20).unref();

const RealDate = Date;
const now = () => RealDate.now() + (mishaps.clockAheadMs ?? 0);
globalThis.Date = new Proxy(RealDate, {
  construct: (target, values, newTarget) => Reflect.construct(target, values.length > 0 ? values : [now()], newTarget),
  get: (target, name) => (name === 'now' ? now : target[name]),
});

const paths = new Map();
fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, String(path));
  return descriptor;
};
fs.writeSync = (descriptor, ...rest) => {
  if (!mishaps.fullUnder || !paths.get(descriptor)?.includes(mishaps.fullUnder)) return writeSync(descriptor, ...rest);
  throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC', syscall: 'write' });
};
