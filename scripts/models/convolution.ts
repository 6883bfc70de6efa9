import { type Graph, intsOf, type Node, outputOf, type Weights } from './Graph';

/** A tensor of four dimensions, filled from each element's indices. */
export function tensor(dims: [number, number, number, number], valueAt: (a: number, b: number, y: number, x: number) => number): Weights {
  const [count, depth, height, width] = dims;
  const data = new Float32Array(count * depth * height * width).map((_, index) =>
    valueAt(
      Math.floor(index / (depth * height * width)),
      Math.floor(index / (height * width)) % depth,
      Math.floor(index / width) % height,
      index % width
    )
  );
  return { dims, data };
}

export const vector = (length: number, valueAt: (index: number) => number): Weights => ({
  dims: [length],
  data: Float32Array.from({ length }, (_, index) => valueAt(index)),
});

export const at = ({ dims, data }: Weights, ...indices: number[]) =>
  data[indices.reduce((offset, index, axis) => offset * (dims[axis] ?? 1) + index, 0)] ?? 0;

export function sumOver(count: number, term: (index: number) => number): number {
  let sum = 0;
  for (let index = 0; index < count; index++) sum += term(index);
  return sum;
}

/** Unused channels have decayed to subnormal weights, which many processors multiply a hundred times slower than zeros. */
export const withoutVanished = ({ dims, data }: Weights): Weights => ({
  dims,
  data: data.map(weight => (Math.abs(weight) < 1e-20 ? 0 : weight)),
});

export function readConv(graph: Graph, conv: Node) {
  const kernel = graph.weights(conv, 1);
  const [outputs = 0, inputs = 0] = kernel.dims;
  return { kernel, outputs, inputs, bias: conv.input.length > 2 ? graph.weights(conv, 2) : vector(outputs, () => 0) };
}

export function writeConv(graph: Graph, conv: Node, kernel: Weights, bias: Weights): void {
  conv.input = [...conv.input.slice(0, 1), graph.constant(kernel), graph.constant(bias)];
}

export function newConv(graph: Graph, source: Node | string, kernel: Weights, bias: Weights, attributes = {}): Node {
  const input = typeof source === 'string' ? source : outputOf(source);
  return graph.node('Conv', [input, graph.constant(kernel), graph.constant(bias)], { kernel_shape: kernel.dims.slice(2), ...attributes });
}

export const isUnpaddedConv = (node: Node) => node.opType === 'Conv' && intsOf(node, 'pads').every(pad => pad === 0);
