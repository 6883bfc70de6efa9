import { onnx } from 'onnx-proto';

export type Node = onnx.NodeProto;
export interface Weights {
  dims: number[];
  data: Float32Array;
}
type Attributes = Record<string, number | number[] | { float: number }>;

const { FLOAT, INT, INTS } = onnx.AttributeProto.AttributeType;

export function required<Value>(value: Value | undefined | null, what: string): Value {
  if (value == null) throw new Error(`The packaged model has changed: expected ${what}.`);
  return value;
}

export const inputOf = (node: Node, index = 0) => required(node.input[index], `input ${index} of ${node.opType}`);
export const outputOf = (node: Node) => required(node.output[0], `an output of ${node.opType}`);
export const intsOf = (node: Node, name: string) => {
  const attribute = node.attribute.find(candidate => candidate.name === name);
  return attribute ? (attribute.type === INT ? [attribute.i] : (attribute.ints ?? [])).map(Number) : [];
};

export const dimensionsOf = (values: onnx.IGraphProto['input']) => required(values?.[0]?.type?.tensorType?.shape?.dim, 'a declared shape');

export const floatValue = (name: string) => ({ name, type: { tensorType: { elemType: onnx.TensorProto.DataType.FLOAT } } });

function encodeAttribute([name, value]: [string, Attributes[string]]): onnx.IAttributeProto {
  if (Array.isArray(value)) return { name, type: INTS, ints: value };
  return typeof value === 'number' ? { name, type: INT, i: value } : { name, type: FLOAT, f: value.float };
}

/** An ONNX model that can be rewritten node by node. Whatever a rewrite leaves unused is dropped on saving. */
export class Graph {
  nodes: Node[];
  readonly proto: onnx.IGraphProto;
  private readonly model: onnx.ModelProto;
  private readonly constants = new Map<string, onnx.ITensorProto>();
  private nameCount = 0;

  constructor(bytes: Uint8Array) {
    this.model = onnx.ModelProto.decode(bytes);
    this.proto = required(this.model.graph, 'a graph');
    const nodes = this.proto.node as Node[];
    for (const node of nodes.filter(({ opType }) => opType === 'Constant'))
      this.constants.set(outputOf(node), required(node.attribute[0]?.t, 'a tensor in each Constant'));
    for (const tensor of this.proto.initializer ?? []) this.constants.set(required(tensor.name, 'named weights'), tensor);
    this.nodes = nodes.filter(({ opType }) => opType !== 'Constant');
  }

  ofType = (opType: string) => this.nodes.filter(node => node.opType === opType);
  consumers = (node: Node) => this.nodes.filter(({ input }) => input.includes(outputOf(node)));
  producer = (name: string) => this.nodes.find(({ output }) => output.includes(name));

  /** The node's only consumer, if it has the given type. */
  next(node: Node, opType: string): Node | undefined {
    const [first, ...others] = this.consumers(node);
    return first?.opType === opType && others.length === 0 ? first : undefined;
  }

  /** The nodes that follow one another from `start`, each the only consumer of the one before. */
  chain<const Types extends string[]>(start: Node, ...opTypes: Types) {
    let current = start;
    return opTypes.map(opType => (current = required(this.next(current, opType), `${opType} after ${current.opType}`))) as {
      [Index in keyof Types]: Node;
    };
  }

  weights(node: Node, index: number): Weights {
    const { dims, rawData, floatData } = required(this.constants.get(inputOf(node, index)), `weights for ${node.opType}`);
    const data = rawData?.length ? new Float32Array(Uint8Array.from(rawData).buffer) : Float32Array.from(floatData ?? []);
    return { dims: (dims ?? []).map(Number), data };
  }

  /** For a Mul or Add by one number: that number, and the other input. */
  scalarOperand(node: Node): { value: number; operand: string } | undefined {
    const index = node.input.findIndex(name => this.constants.has(name));
    const [value, ...others] = index < 0 ? [] : this.weights(node, index).data;
    return value === undefined || others.length > 0 ? undefined : { value, operand: inputOf(node, 1 - index) };
  }

  constant({ dims, data }: Weights): string {
    const name = this.freshName();
    this.constants.set(name, { dims, dataType: onnx.TensorProto.DataType.FLOAT, rawData: new Uint8Array(data.slice().buffer) });
    return name;
  }

  node(opType: string, input: string[], attributes: Attributes = {}): Node {
    return onnx.NodeProto.create({ opType, input, output: [this.freshName()], attribute: Object.entries(attributes).map(encodeAttribute) });
  }

  /** Puts `replacements` where `node` stood. The last of them takes over its output. */
  replace(node: Node, ...replacements: Node[]): void {
    required(replacements.at(-1), 'a replacement').output = node.output;
    this.nodes.splice(this.nodes.indexOf(node), 1, ...replacements);
    this.dropUnused();
  }

  /** Removes a node whose work is now done elsewhere: its consumers read `source` instead. */
  bypass(node: Node, source: string): void {
    for (const consumer of this.consumers(node)) consumer.input = consumer.input.map(name => (name === outputOf(node) ? source : name));
    this.dropUnused();
  }

  /** A model of only the nodes that compute the value `output` from the value `input`. */
  excerpt(input: string, output: string): Uint8Array {
    return this.encode({ input: [floatValue(input)], output: [floatValue(output)] }, this.nodesFor([output], input));
  }

  save(): Uint8Array {
    this.dropUnused();
    return this.encode(this.proto, this.nodes);
  }

  private encode(graph: onnx.IGraphProto, node: Node[]): Uint8Array {
    const used = new Set(node.flatMap(({ input }) => input));
    const initializer = [...this.constants].filter(([name]) => used.has(name)).map(([name, tensor]) => ({ ...tensor, name }));
    return onnx.ModelProto.encode({ ...this.model, graph: { ...graph, node, initializer } }).finish();
  }

  /** The nodes that compute these values, from the graph's input or from a value that is given. */
  nodesFor(outputs: string[], given?: string): Node[] {
    const used = new Set(outputs);
    const isNeeded = (node: Node) => used.has(outputOf(node)) && outputOf(node) !== given;
    for (const node of this.nodes.toReversed()) if (isNeeded(node)) node.input.forEach(name => used.add(name));
    return this.nodes.filter(isNeeded);
  }

  private dropUnused(): void {
    this.nodes = this.nodesFor(this.proto.output?.map(({ name }) => name ?? '') ?? []);
  }

  private freshName(): string {
    const name = `folded_${this.nameCount++}`;
    return this.constants.has(name) || this.producer(name) ? this.freshName() : name;
  }
}
