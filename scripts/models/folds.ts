// Lossless rewrites that serve both models. Each removes passes over a feature map, or keeps it in the runtime's blocked layout.
import { at, isUnpaddedConv, newConv, readConv, sumOver, tensor, vector, withoutVanished, writeConv } from './convolution';
import { dimensionsOf, type Graph, inputOf, type Node, outputOf, required } from './Graph';

/** x·Clip(x + 3, 0, 6) / 6 becomes x·HardSigmoid(x). */
function shortenHardSwish(graph: Graph): void {
  for (const clip of graph.ofType('Clip')) {
    const x = inputOf(required(graph.producer(inputOf(clip)), 'an Add before each Clip'));
    const [, divide] = graph.chain(clip, 'Mul', 'Div');
    const gate = graph.node('HardSigmoid', [x], { alpha: { float: 1 / 6 }, beta: { float: 0.5 } });
    graph.replace(divide, gate, graph.node('Mul', [x, outputOf(gate)]));
  }
}

/** The Conv that last set the number of channels before `node`. */
function convBefore(graph: Graph, name: string): Node {
  const node = required(graph.producer(name), 'a Conv before each activation');
  return node.opType === 'Conv' ? node : convBefore(graph, inputOf(node));
}

function foldIntoOutput(graph: Graph, conv: Node, scale: number, shift: number): void {
  const { kernel, bias, outputs } = readConv(graph, conv);
  const scaled = { ...kernel, data: kernel.data.map(weight => weight * scale) };
  writeConv(
    graph,
    conv,
    scaled,
    vector(outputs, output => at(bias, output) * scale + shift)
  );
}

/** Exact only without padding, whose zeros would not be shifted. */
function foldIntoInput(graph: Graph, conv: Node, scale: number, shift: number): void {
  const { kernel, bias, outputs } = readConv(graph, conv);
  const size = kernel.data.length / outputs;
  const shifted = vector(outputs, output => at(bias, output) + shift * sumOver(size, index => kernel.data[output * size + index] ?? 0));
  writeConv(graph, conv, { ...kernel, data: kernel.data.map(weight => weight * scale) }, shifted);
}

/** Each scalar Mul and Add goes into the Conv before it, else into the Convs after it, else into a depthwise 1×1 Conv. */
function foldAffines(graph: Graph): void {
  for (const multiply of graph.ofType('Mul')) {
    const add = graph.next(multiply, 'Add');
    const [scale, shift] = [graph.scalarOperand(multiply), add && graph.scalarOperand(add)];
    if (scale?.value === 1 && !shift) graph.bypass(multiply, scale.operand);
    if (!add || !scale || !shift) continue;

    const conv = convBefore(graph, scale.operand);
    if (outputOf(conv) === scale.operand) {
      foldIntoOutput(graph, conv, scale.value, shift.value);
      graph.bypass(add, scale.operand);
    } else if (graph.consumers(add).every(isUnpaddedConv)) {
      for (const consumer of graph.consumers(add)) foldIntoInput(graph, consumer, scale.value, shift.value);
      graph.bypass(add, scale.operand);
    } else {
      const { outputs: channels } = readConv(graph, conv);
      const kernel = tensor([channels, 1, 1, 1], () => scale.value);
      graph.replace(
        add,
        newConv(
          graph,
          scale.operand,
          kernel,
          vector(channels, () => shift.value),
          { group: channels }
        )
      );
    }
  }
}

/** The reader sees grey, so the first Conv's three equal channels become one. */
function acceptGrey(graph: Graph): void {
  const first = required(graph.ofType('Conv')[0], 'a Conv');
  const { kernel, bias, outputs, inputs } = readConv(graph, first);
  const grey = tensor([outputs, 1, 3, 3], (to, _, y, x) => sumOver(inputs, from => at(kernel, to, from, y, x)));
  writeConv(graph, first, grey, bias);
  dimensionsOf(graph.proto.input)[1] = { dimValue: 1 };
}

export function foldBackbone(graph: Graph): void {
  acceptGrey(graph);
  shortenHardSwish(graph);
  foldAffines(graph);
  for (const conv of graph.ofType('Conv')) {
    const { kernel, bias } = readConv(graph, conv);
    writeConv(graph, conv, withoutVanished(kernel), bias);
  }
}
