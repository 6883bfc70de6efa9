import { at, vector } from './convolution';
import { foldBackbone } from './folds';
import { dimensionsOf, Graph, inputOf, required } from './Graph';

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

/** The packaged pooling takes exactly the three rows that height 48 leaves. Padding, which it does not count, lets it take two. */
function acceptAnyHeight(graph: Graph): void {
  const pool = required(graph.ofType('AveragePool')[0], 'an AveragePool');
  graph.replace(pool, graph.node('AveragePool', [inputOf(pool)], { kernel_shape: [3, 2], strides: [3, 2], pads: [0, 0, 1, 0] }));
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
