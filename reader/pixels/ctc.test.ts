import { decode, logLikelihood } from './ctc';

const ALPHABET = ['', '0', '8', 'A', 'a', ' '];

/** One step for each entry, which gives the probability of each character that is not the blank. */
function stepsOf(...steps: Record<string, number>[]) {
  const rows = steps.map(step =>
    ALPHABET.map((character, index) => step[character] ?? (index === 0 ? 1 - Object.values(step).reduce((a, b) => a + b, 0) : 0))
  );
  return { data: Float32Array.from(rows.flat()), dims: [1, steps.length, ALPHABET.length] };
}

test('merges a repeated class unless a blank parts it', () => {
  expect(decode(stepsOf({ 8: 1 }, { 0: 1 }, { 0: 1 }, {}, { 0: 0.6 }), ALPHABET)).toMatchObject({
    text: '800',
    weakest: expect.closeTo(0.6),
  });
});

test('gives a text the summed probability of its alignments', () => {
  const steps = stepsOf({ 0: 0.6, 8: 0.3 }, { 0: 0.5 });
  const probability = (text: string) => Math.exp(logLikelihood(steps, text, ALPHABET));
  expect(probability('0')).toBeCloseTo(0.6 * 0.5 + 0.6 * 0.5 + 0.1 * 0.5);
  expect(probability('80')).toBeCloseTo(0.3 * 0.5);
  expect(probability('00')).toBeCloseTo(0);
  expect(probability('é')).toBe(0);
});

test('ignores case and spaces', () => {
  expect(logLikelihood(stepsOf({ a: 0.5, A: 0.5 }, { ' ': 1 }, { 8: 1 }), 'A8', ALPHABET)).toBeCloseTo(0);
});
