import { createScanGate } from './scanGate';

let now = 0;
const gate = () => {
  const isNewScan = createScanGate(() => now);
  return (code: string, { afterMs = 300, isBusy = false } = {}) => {
    now += afterMs;
    return isNewScan(code, isBusy);
  };
};

it('admits a code once, however long it is held up', () => {
  const scan = gate();
  expect(Array.from({ length: 50 }, () => scan('A')).filter(Boolean)).toHaveLength(1);
});

it('isNewScan it again after it was taken away, so that staff see that it is used', () => {
  const scan = gate();
  expect([scan('A'), scan('A', { afterMs: 5_000 })]).toEqual([true, true]);
});

it("isNewScan the next shopper's code, held up early, as soon as the result is closed", () => {
  const scan = gate();
  expect([scan('A'), scan('B', { isBusy: true }), scan('B')]).toEqual([true, false, true]);
});
