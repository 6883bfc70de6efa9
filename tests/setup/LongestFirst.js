const { default: Sequencer } = require('@jest/test-sequencer');

// Jest orders files by their last run's times, and in a fresh clone by size. Started late, one of these would run on alone at the end.
const LONGEST = ['faults', 'drawnReceipts', 'claims', 'everyScreen', 'package', 'access', 'badInput', 'claimQueue'];
const THEN_BY_PROJECT = ['browser', 'system'];

function rankOf({ path, context }) {
  const ranks = [
    ...LONGEST.map(name => path.endsWith(`/${name}.test.ts`)),
    ...THEN_BY_PROJECT.map(name => name === context.config.displayName.name),
  ];
  return [...ranks, true].indexOf(true);
}

module.exports = class LongestFirst extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => rankOf(a) - rankOf(b));
  }
};
