// The server's order, from the bottom up. A folder imports only those before it in its list, and the wings below its own.
const WINGS = ['platform', 'features', 'demo', 'commands'];
const FOLDERS = {
  platform: [
    'refusals',
    'confined',
    'database',
    'changes',
    'clock',
    'access',
    'audit',
    'media',
    'storage',
    'reading',
    'delivery',
    'context',
    'artwork',
    'idempotency',
    'jobs',
    'http',
    'host',
  ],
  features: [
    'malls',
    'members',
    'policies',
    'auth',
    'team',
    'notifications',
    'events',
    'vouchers',
    'points',
    'promos',
    'tills',
    'receipts',
    'rewards',
    'history',
    'review',
    'oversight',
    'support',
    'profile',
    'confirmations',
    'reports',
    'changes',
    'system',
  ],
  demo: ['receipt', 'malls', 'promos'],
  commands: ['backup', 'importing', 'serving', 'cli', 'entries'],
};

// A test may use the whole server to set its scene.
const TEST = '\\.test\\.tsx?$';
const anyOf = names => `(${names.join('|')})`;
const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from: { pathNot: TEST, ...from }, to });

function inOrder(parent, folders) {
  const [name, comment] = [`order-of-${parent.replace('/', '-')}`, `In ${parent}/ the order is ${folders.join(', ')}.`];
  return [
    ...folders.map((folder, index) => {
      const below = `^${parent}/${anyOf(folders.slice(0, index + 1))}/`;
      return forbid(name, comment, { path: `^${parent}/${folder}/` }, { path: `^${parent}/[^/]+/`, pathNot: below });
    }),
    forbid(name, 'Give this folder its place in .dependency-cruiser.cjs.', { path: `^${parent}/(?!${anyOf(folders)}/)[^/]+/` }, {}),
  ];
}

const looseFilesOf = wings => `^server/${anyOf(wings)}/[^/]+$`;
const foldersOf = wings => `^server/${anyOf(wings)}/[^/]+/`;

module.exports = {
  forbidden: [
    { name: 'no-cycle', severity: 'error', from: {}, to: { circular: true } },
    ...inOrder('server', WINGS),
    ...Object.entries(FOLDERS).flatMap(([wing, folders]) => inOrder(`server/${wing}`, folders)),
    forbid(
      'platform-base',
      "The platform's loose files lie below its folders.",
      { path: looseFilesOf(['platform']) },
      { path: foldersOf(['platform']) }
    ),
    forbid(
      'folders-first',
      'Any other loose files lie above the folders beside them.',
      { path: '^(server/(?!platform/[^/]+/[^/]+$).+)/[^/]+/[^/]+$' },
      { path: '^$1/[^/]+$' }
    ),
    forbid(
      'one-writer-of-points',
      'Post through ledger.ts.',
      { pathNot: [TEST, '^server/features/points/ledger\\.ts$'] },
      { path: '^server/features/points/accountStore\\.ts$' }
    ),
  ],
  options: {
    includeOnly: '^(?!node_modules/|dist/)',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { extensions: ['.ts', '.tsx', '.web.ts', '.web.tsx', '.js', '.mjs', '.json'] },
  },
};
