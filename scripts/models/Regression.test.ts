import { momentsOf } from './activations';
import { Regression } from './Regression';

const SAMPLES = 200;
const NO_RIDGE = 1e-6;

type Channel = (sample: number) => number;
const activations = (...channels: Channel[]) => {
  const data = Float32Array.from(channels.flatMap(channel => Array.from({ length: SAMPLES }, (_, sample) => channel(sample))));
  return { name: 'map', maps: [{ data, dims: [1, channels.length, 1, SAMPLES] }] };
};
const fitOf = async (inputs: Channel[], outputs: Channel[]) =>
  new Regression(await momentsOf(activations(...inputs), activations(...outputs)), NO_RIDGE);
const near = (values: number[]) => values.map(value => expect.closeTo(value, 2));

const slow: Channel = sample => 1 + Math.sin(sample / 7);
const quick: Channel = sample => Math.cos(sample * 2);

test('an input that the output does not need is dropped, and the rest give its weights and bias', async () => {
  const nearlySlow: Channel = sample => slow(sample) + Math.sin(sample) / 5;
  const fit = await fitOf([slow, nearlySlow, quick], [sample => 3 * slow(sample) - 2 * quick(sample) + 5]);
  fit.keepOnly(2);
  const { kernel, bias } = fit.toConv();
  expect(fit.kept).toEqual([0, 2]);
  expect([...kernel.data, ...bias.data]).toEqual(near([3, -2, 5]));
});

test('an input that another stands in for hands its weight to that one', async () => {
  const fit = await fitOf([slow, slow, quick], [sample => 2 * slow(sample) + quick(sample)]);
  fit.keepOnly(2);
  expect([...fit.toConv().kernel.data]).toEqual(near([2, 1]));
});

test.each([
  [[10, 1], 0],
  [[1, 10], 1],
])('of outputs that matter as %j, input %i is kept', async (importance, kept) => {
  const fit = await fitOf([slow, quick], [slow, quick]);
  fit.keepOnly(1, Float64Array.from(importance));
  expect(fit.kept).toEqual([kept]);
});
