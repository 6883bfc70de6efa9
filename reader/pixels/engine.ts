/** A float tensor in row-major order. */
export interface Tensor {
  data: Float32Array;
  dims: readonly number[];
}

/** What reads pixels. The three networks take grey [count, 1, height, width], scaled to [-1, 1]. */
export interface Engine {
  /** Gives each pixel's probability of lying at the core of a text line: [1, 1, height, width]. */
  detect(input: Tensor): Promise<Tensor>;
  /** Gives the probability of each character at each step along each strip of text: [count, steps, classes]. */
  recognize(input: Tensor): Promise<Tensor>;
  /** The same from a slimmer network, which is made for low, squeezed strips. */
  glance(input: Tensor): Promise<Tensor>;
  /** Gives the text of each barcode and QR code on a grey image, whose bars stand upright. */
  readBarcodes(image: { width: number; height: number; data: Uint8Array }): Promise<string[]>;
  /** The character of each class. Class 0 is the CTC blank. */
  alphabet: readonly string[];
}

interface OnnxSession<Value> {
  readonly inputNames: readonly string[];
  run(feeds: Record<string, Value>): Promise<Record<string, Value>>;
}

interface OnnxRuntime<Value> {
  Tensor: new (type: 'float32', data: Float32Array, dims: readonly number[]) => Value;
}

/** Makes an engine of sessions of onnxruntime-node or onnxruntime-web. */
export function onnxEngine<Value extends { data: unknown; dims: readonly number[] }>(
  runtime: OnnxRuntime<NoInfer<Value>>,
  models: Record<'detect' | 'recognize' | 'glance', OnnxSession<Value>> & Pick<Engine, 'alphabet' | 'readBarcodes'>
): Engine {
  const runner = (session: OnnxSession<Value>) => async (input: Tensor) => {
    const outputs = await session.run({ [session.inputNames[0]!]: new runtime.Tensor('float32', input.data, input.dims) });
    const { data, dims } = Object.values(outputs)[0]!;
    return { data: data as Float32Array, dims };
  };
  return { ...models, detect: runner(models.detect), recognize: runner(models.recognize), glance: runner(models.glance) };
}
