// The detector's two costliest Convs run over 96 channels at a quarter of the photo's size. Most of what they read is
// enlarged from a smaller map or widened from 12 channels. A Conv is linear, so it can run before either step instead.
import { at, newConv, readConv, sumOver, tensor, vector } from './convolution';
import { type Graph, inputOf, type Node, outputOf, required, type Weights } from './Graph';

const sourceOf = (graph: Graph, node: Node, index = 0) => required(graph.producer(inputOf(node, index)), `a node before ${node.opType}`);
const SAME_SIZE = { pads: [1, 1, 1, 1] };

/**
 * A 3×3 Conv over a map enlarged twice sees only 2×2 pixels of the small map. So it equals four 2×2 Convs over that,
 * one for each sub-pixel, at 4 multiplications for 9.
 */
function convOfEnlarged(graph: Graph, small: string, kernel: Weights, channels: number) {
  const [outputs = 0] = kernel.dims;
  const reaches = (side: number, tap: number, place: number) => ((tap + 1 - side) >> 1 === place ? 1 : 0);
  const subPixels = [0, 1].flatMap(down =>
    [0, 1].map(across => {
      const gathered = tensor([outputs, channels, 2, 2], (to, from, y, x) =>
        sumOver(3, row => sumOver(3, column => reaches(down, row, y) * reaches(across, column, x) * at(kernel, to, from, row, column)))
      );
      return graph.node('Conv', [small, graph.constant(gathered)], { kernel_shape: [2, 2], pads: [1 - down, 1 - across, down, across] });
    })
  );
  const stack = graph.node('Concat', subPixels.map(outputOf), { axis: 1 });
  const result = graph.node('DepthToSpace', [outputOf(stack)], { blocksize: 2 });
  return { nodes: [...subPixels, stack, result], output: outputOf(result) };
}

/** The finest level is smooth(wide·(1 + gate) + enlarge(coarser)), where wide is a 1×1 Conv of a narrow map. */
function narrowFinestLevel(graph: Graph, enlarge: Node): void {
  const [sum, smooth] = graph.chain(enlarge, 'Add', 'Conv');
  const residual = sourceOf(graph, sum);
  const widen = sourceOf(graph, residual);
  const gate = sourceOf(graph, sourceOf(graph, residual, 1), 1);
  const { kernel: widening, outputs: wide, inputs: narrow } = readConv(graph, widen);
  const { kernel } = readConv(graph, smooth);

  // The gate needs only the wide map's mean, which is the narrow map's mean, widened.
  const pool = required(
    graph.consumers(widen).find(({ opType }) => opType === 'GlobalAveragePool'),
    'a pooling before the gate'
  );
  const mean = graph.node('GlobalAveragePool', [inputOf(widen)]);
  const widenedMean = graph.node('Conv', [outputOf(mean), inputOf(widen, 1)], { kernel_shape: [1, 1] });
  graph.replace(pool, mean, widenedMean);

  // The kernel for the narrow map depends on the gate, so it is computed for each photo.
  const gain = graph.node('Add', [outputOf(gate), graph.constant(vector(1, () => 1))]);
  const gated = graph.node('Mul', [inputOf(smooth, 1), outputOf(gain)]);
  const narrowing = tensor([narrow, wide, 1, 1], (to, from) => at(widening, from, to));
  const narrowKernel = newConv(
    graph,
    gated,
    narrowing,
    vector(narrow, () => 0)
  );
  const own = graph.node('Conv', [inputOf(widen), outputOf(narrowKernel)], { kernel_shape: [3, 3], ...SAME_SIZE });
  const coarser = convOfEnlarged(graph, inputOf(enlarge), kernel, wide);
  graph.replace(smooth, gain, gated, narrowKernel, own, ...coarser.nodes, graph.node('Add', [outputOf(own), coarser.output]));
}

/** The levels, enlarged 8, 4, 2 and 1 times, are stacked for one Conv. The first three are stacked at half that size instead. */
function mergeAtHalfSize(graph: Graph, stack: Node): void {
  const [merge] = graph.chain(stack, 'Conv');
  const { kernel, bias, outputs, inputs } = readConv(graph, merge);
  const enlargements = [0, 1, 2].map(level => sourceOf(graph, stack, level));
  for (const enlarge of enlargements) {
    const scales = graph.weights(enlarge, 2);
    enlarge.input[2] = graph.constant(vector(4, axis => at(scales, axis) / (axis < 2 ? 1 : 2)));
  }
  const coarseChannels = (inputs * 3) / 4;
  const halfStack = graph.node('Concat', enlargements.map(outputOf), { axis: 1 });
  const coarse = convOfEnlarged(graph, outputOf(halfStack), kernel, coarseChannels);
  const fineKernel = tensor([outputs, inputs / 4, 3, 3], (to, from, y, x) => at(kernel, to, coarseChannels + from, y, x));
  const fine = newConv(graph, inputOf(stack, 3), fineKernel, bias, SAME_SIZE);
  graph.replace(merge, halfStack, ...coarse.nodes, fine, graph.node('Add', [outputOf(fine), coarse.output]));
}

export function thinPyramid(graph: Graph): void {
  const lastAdded = graph.ofType('Resize').findLast(resize => graph.next(resize, 'Add'));
  narrowFinestLevel(graph, required(lastAdded, 'a top-down path'));
  mergeAtHalfSize(graph, required(graph.ofType('Concat').at(-1), 'a Concat'));
}
