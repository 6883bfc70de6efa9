const { default: Sequencer } = require('@jest/test-sequencer');

// Jest orders files by their last run's times, and in a fresh clone by size. Started late, one of these would run on alone at the end.
const SLOWEST_FIRST = [
  /tests\/system\/(faults|package|backup)/,
  /tests\/browser\/(claims|everyScreen)/,
  /tests\/receipts\/drawnReceipts/,
  /tests\/(browser|released|system|api)\//,
  /model\.test|readerPool/,
];

const rankOf = ({ path }) => [...SLOWEST_FIRST.map(pattern => pattern.test(path)), true].indexOf(true);

module.exports = class LongestFirst extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => rankOf(a) - rankOf(b));
  }
};
