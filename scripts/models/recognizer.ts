import { at, vector } from './convolution';
import { foldBackbone } from './folds';
import { Graph, inputOf, outputOf, required } from './Graph';

export interface CharacterClass {
  /** The class's place in the packaged model's output. */
  index: number;
  character: string;
}

/** The packaged classes are the CTC blank, the dictionary's lines and a space. */
export function asciiClasses(dictionary: string): CharacterClass[] {
  return ['', ...dictionary.replace(/\n$/, '').split('\n'), ' ']
    .map((character, index) => ({ index, character }))
    .filter(({ index, character }) => index === 0 || /^[ -~]$/.test(character));
}

const dimensionsOf = (values: Graph['proto']['input']) => required(values?.[0]?.type?.tensorType?.shape?.dim, 'a declared shape');

/** The packaged pooling takes exactly the three rows that height 48 leaves. A mean over all rows also fits height 32. */
function acceptAnyHeight(graph: Graph): void {
  const pool = required(graph.ofType('AveragePool')[0], 'an AveragePool');
  const rows = graph.node('ReduceMean', [inputOf(pool)], { axes: [2] });
  graph.replace(pool, rows, graph.node('AveragePool', [outputOf(rows)], { kernel_shape: [1, 2], strides: [1, 2] }));
  dimensionsOf(graph.proto.input)[2] = { dimParam: 'height' };
}

function keepClasses(graph: Graph, classes: CharacterClass[]): void {
  const project = required(graph.ofType('MatMul').at(-1), 'an output layer');
  const [add] = graph.chain(project, 'Add');
  const [weights, bias] = [graph.weights(project, 1), graph.weights(add, 1)];
  const [features = 0] = weights.dims;
  const rows = Array.from({ length: features }, (_, feature) => classes.map(({ index }) => at(weights, feature, index)));
  project.input[1] = graph.constant({ dims: [features, classes.length], data: Float32Array.from(rows.flat()) });
  add.input[1] = graph.constant(vector(classes.length, place => at(bias, classes[place]?.index ?? 0)));
  dimensionsOf(graph.proto.output)[2] = { dimValue: classes.length };
}

/** The packaged recogniser's probabilities, given that each character is one of `classes`. */
export function deriveRecognizer(packaged: Uint8Array, classes: CharacterClass[]): Uint8Array {
  const graph = new Graph(packaged);
  foldBackbone(graph);
  acceptAnyHeight(graph);
  keepClasses(graph, classes);
  return graph.save();
}
