import { at, newConv, tensor, vector } from './convolution';
import { foldBackbone } from './folds';
import { Graph, inputOf, outputOf, required } from './Graph';
import { thinPyramid } from './pyramid';

const NORMALIZATION_EPSILON = 1e-5;

/**
 * The head doubles its map twice with 2×2 ConvTransposes, which never mix neighbouring pixels. So both become
 * 1×1 Convs on the small map, with a channel for each sub-pixel, and one DepthToSpace lays those out at the end.
 */
function flattenHead(graph: Graph): void {
  const first = required(graph.ofType('ConvTranspose')[0], 'a ConvTranspose');
  const [firstAdd, normalize, , second, secondAdd, sigmoid] = graph.chain(
    first,
    'Add',
    'BatchNormalization',
    'Relu',
    'ConvTranspose',
    'Add',
    'Sigmoid'
  );
  const [firstKernel, secondKernel] = [graph.weights(first, 1), graph.weights(second, 1)];
  const [inputs = 0, channels = 0] = firstKernel.dims;
  const statistic = (input: number) => {
    const values = graph.weights(normalize, input);
    return (channel: number) => at(values, channel % channels);
  };
  const [gamma, beta, mean, variance] = [statistic(1), statistic(2), statistic(3), statistic(4)];
  const gain = (channel: number) => gamma(channel) / Math.sqrt(variance(channel) + NORMALIZATION_EPSILON);
  const quadrantOf = (channel: number) => Math.floor(channel / channels);
  const firstBias = graph.weights(firstAdd, 1);

  const quadrants = newConv(
    graph,
    inputOf(first),
    tensor(
      [4 * channels, inputs, 1, 1],
      (to, from) => gain(to) * at(firstKernel, from, to % channels, quadrantOf(to) >> 1, quadrantOf(to) & 1)
    ),
    vector(4 * channels, to => (at(firstBias, 0, to % channels) - mean(to)) * gain(to) + beta(to))
  );
  const relu = graph.node('Relu', [outputOf(quadrants)]);
  const subPixels = newConv(
    graph,
    relu,
    tensor([16, 4 * channels, 1, 1], (to, from) => {
      const [y, x] = [to >> 2, to & 3];
      return quadrantOf(from) === (y >> 1) * 2 + (x >> 1) ? at(secondKernel, from % channels, 0, y & 1, x & 1) : 0;
    }),
    vector(16, () => at(graph.weights(secondAdd, 1), 0))
  );
  const probabilities = graph.node('Sigmoid', [outputOf(subPixels)]);
  graph.replace(
    sigmoid,
    quadrants,
    relu,
    subPixels,
    probabilities,
    graph.node('DepthToSpace', [outputOf(probabilities)], { blocksize: 4 })
  );
}

/** The same map of text probabilities as the packaged detector gives, in fewer steps. */
export function deriveDetector(packaged: Uint8Array): Uint8Array {
  const graph = new Graph(packaged);
  foldBackbone(graph);
  flattenHead(graph);
  thinPyramid(graph);
  return graph.save();
}
