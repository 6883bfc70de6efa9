// The recogniser was trained for 6,625 characters, and Latin print needs far fewer channels. So each 1×1 Conv of its backbone
// loses the inputs that the others can stand in for, and is refitted to give what it gave in the whole model.
import type { Tensor } from '../../reader/pixels/engine';
import { type Activations, advance, centre, momentsOf, withChannels } from './activations';
import { at, newConv, readConv, sumOver, tensor, vector, writeConv } from './convolution';
import { Graph, inputOf, intsOf, type Node, outputOf, required, type Weights } from './Graph';
import { Regression } from './Regression';
import type { Specimen } from './specimens';

/** The inputs that each of the last 1×1 Convs keeps. The runtime works on blocks of up to 16 channels. */
const WIDTHS = [48, 48, 96, 96, 176, 176, 176, 176, 176, 320, 320, 320, 368];
const RIDGE = { refit: 1e-3, correction: 2 };

const isDense = (node: Node) => node.opType === 'Conv' && (intsOf(node, 'group')[0] ?? 1) === 1;
const typeBefore = (graph: Graph, node: Node) => graph.producer(inputOf(node))?.opType;
/** A gate weighs a map's channels by their means, through two small Convs. */
const opensGate = (graph: Graph, conv: Node) => typeBefore(graph, conv) === 'GlobalAveragePool';
const closesGate = (graph: Graph, conv: Node) => typeBefore(graph, conv) === 'Relu';

/** A mixer is a Conv that mixes channels. From one to the next, each channel goes its own way. */
const isMixer = (graph: Graph, node: Node) => isDense(node) && !opensGate(graph, node) && !closesGate(graph, node);

/** Ends the backbone with a 1×1 Conv that changes nothing yet. */
function addLastMixer(graph: Graph): Node {
  const pool = required(graph.ofType('AveragePool')[0], 'an AveragePool');
  const { inputs } = readConv(graph, required(graph.consumers(pool).find(isDense), 'a Conv after the backbone'));
  const samePool = Object.assign(graph.node('AveragePool', pool.input), { attribute: pool.attribute });
  const identity = tensor([inputs, inputs, 1, 1], (to, from) => Number(to === from));
  const mixer = newConv(
    graph,
    samePool,
    identity,
    vector(inputs, () => 0)
  );
  graph.replace(pool, samePool, mixer);
  return mixer;
}

function keepOutputs(graph: Graph, conv: Node, kept: number[]): void {
  const rowsOf = ({ dims, data }: Weights): Weights => {
    const size = data.length / dims[0]!;
    const keptData = new Float32Array(kept.length * size).map((_, index) => data[kept[Math.floor(index / size)]! * size + (index % size)]!);
    return { dims: dims.with(0, kept.length), data: keptData };
  };
  const { kernel, bias } = readConv(graph, conv);
  writeConv(graph, conv, rowsOf(kernel), rowsOf(bias));
  if (!isDense(conv)) conv.attribute.find(({ name }) => name === 'group')!.i = kept.length;
}

/** How much an error in each of a mixer's outputs matters: how it grows on the way to the next mixer, and how that weighs it. */
function importanceOf(outputs: Activations, atNext: Activations, nextKernel: Weights): Float64Array {
  const variancesOf = ({ name, maps }: Activations) => centre({ name, maps: maps.slice(0, 30) }).variances;
  const [before, after] = [variancesOf(outputs), variancesOf(atNext)];
  const weightOf = (channel: number) => sumOver(nextKernel.dims[0]!, to => at(nextKernel, to, channel) ** 2);
  return before.map((variance, channel) => (weightOf(channel) * after[channel]!) / (variance + 1e-9));
}

/** Takes all other channels out of the Convs that make a mixer's input, which start from `source`. */
async function keepChannels(graph: Graph, convs: Node[], source: Activations, kept: number[]): Promise<void> {
  const gate = convs.find(conv => opensGate(graph, conv));
  if (gate) {
    // A specimen has only one mean, too few to fit on. The Conv is linear, so a fit on single pixels holds for their means.
    const means = inputOf(gate);
    const pixels = await advance(graph, source, inputOf(graph.producer(means)!));
    gate.input[0] = pixels.name;
    const wanted = await advance(graph, pixels, outputOf(gate));
    gate.input[0] = means;
    const { kernel, bias } = new Regression(await momentsOf(withChannels(pixels, kept), wanted), RIDGE.refit).toConv();
    writeConv(graph, gate, kernel, bias);
  }
  for (const conv of convs) if (conv !== gate) keepOutputs(graph, conv, kept);
}

/** Moves a mixer's output towards `wanted`, as far as the specimens clearly call for. */
async function correct(graph: Graph, mixer: Node, inputs: Activations, wanted: Activations): Promise<void> {
  const { name, maps } = await advance(graph, inputs, outputOf(mixer));
  const errors = maps.map(({ data, dims }, index) => ({
    dims,
    data: data.map((value, place) => wanted.maps[index]!.data[place]! - value),
  }));
  const change = new Regression(await momentsOf(inputs, { name, maps: errors }), RIDGE.correction).toConv();
  const plus = (a: Weights, b: Weights) => ({ ...a, data: a.data.map((value, place) => value + b.data[place]!) });
  const { kernel, bias } = readConv(graph, mixer);
  writeConv(graph, mixer, plus(kernel, change.kernel), plus(bias, change.bias));
}

/** Narrows the mixers up to `last`, and returns what that one then reads. */
async function narrow(slim: Graph, whole: Graph, last: Node, strips: Tensor[]): Promise<Activations> {
  const mixers = slim
    .nodesFor([outputOf(last)])
    .filter(node => isMixer(slim, node))
    .slice(-WIDTHS.length - 1);
  // Each fit starts from what the slim model gives so far, and so makes up for the losses before it.
  let inSlim: Activations = { name: 'x', maps: strips };
  let inWhole = inSlim;
  for (const [step, width] of WIDTHS.entries()) {
    const [previous, mixer, next] = mixers.slice(step) as [Node, Node, Node?];
    const inputs = await advance(slim, inSlim, inputOf(mixer));
    const wanted = await advance(whole, inWhole, outputOf(mixer));
    const fit = new Regression(await momentsOf(inputs, wanted), RIDGE.refit);
    if (next) inWhole = await advance(whole, wanted, inputOf(next));
    fit.keepOnly(width, next && importanceOf(wanted, inWhole, readConv(slim, next).kernel));

    const makers = slim.nodesFor([inputOf(mixer)], inputOf(previous)).filter(({ opType }) => opType === 'Conv');
    await keepChannels(slim, makers, inSlim, fit.kept);
    const { kernel, bias } = fit.toConv();
    writeConv(slim, mixer, kernel, bias);
    inSlim = withChannels(inputs, fit.kept);
  }
  return inSlim;
}

export async function slimRecognizer(recognizer: Uint8Array, specimens: Specimen[]): Promise<Uint8Array> {
  const slim = new Graph(recognizer);
  const last = addLastMixer(slim);
  const whole = new Graph(slim.save());
  const inputs = await narrow(
    slim,
    whole,
    last,
    specimens.map(({ worn }) => worn)
  );
  // Low, worn strips lose characters even in the whole model. Aiming at what it sees in ideal ones wins back what narrowing cost.
  await correct(slim, last, inputs, await advance(whole, { name: 'x', maps: specimens.map(({ ideal }) => ideal) }, outputOf(last)));
  return slim.save();
}
