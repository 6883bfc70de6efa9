// Runs parts of a model, and sums up the maps that they give.
import { onnx } from 'onnx-proto';
import type { Tensor } from '../../reader/pixels/engine';
import { sum } from '../../reader/statistics';
import { loadRuntime } from '../../server/platform/reading/runtime';
import { floatValue, type Graph } from './Graph';
import type { Moments } from './Regression';

/** A value of the graph for each specimen, as [1, channels, height, width]. */
export interface Activations {
  name: string;
  maps: Tensor[];
}

const TIMES_TRANSPOSED = onnx.ModelProto.encode({
  irVersion: 8,
  opsetImport: [{ version: 13 }],
  graph: {
    node: [
      {
        opType: 'Gemm',
        input: ['a', 'b'],
        output: ['c'],
        attribute: [{ name: 'transB', type: onnx.AttributeProto.AttributeType.INT, i: 1 }],
      },
    ],
    input: ['a', 'b'].map(floatValue),
    output: [floatValue('c')],
  },
}).finish();

async function runEach(model: Uint8Array, inputs: Record<string, Tensor>[]): Promise<Tensor[]> {
  const runtime = await loadRuntime();
  const session = await runtime.InferenceSession.create(model, { intraOpNumThreads: 1, enableMemPattern: false });
  const outputs: Tensor[] = [];
  for (const input of inputs) {
    const feeds = Object.entries(input).map(([name, { data, dims }]) => [name, new runtime.Tensor('float32', data, dims)]);
    const { data, dims } = Object.values(await session.run(Object.fromEntries(feeds)))[0]!;
    outputs.push({ data: data as Float32Array, dims });
  }
  await session.release();
  return outputs;
}

/** Carries activations on through the graph, as far as the value of this name. */
export async function advance(graph: Graph, from: Activations, name: string): Promise<Activations> {
  const inputs = from.maps.map(map => ({ [from.name]: map }));
  return { name, maps: await runEach(graph.excerpt(from.name, name), inputs) };
}

const channelsOf = ({ maps }: Activations) => [...Array(maps[0]!.dims[1]).keys()];
const areaOf = ({ dims }: Tensor) => dims[2]! * dims[3]!;
const planeOf = (map: Tensor, channel: number) => map.data.subarray(channel * areaOf(map), (channel + 1) * areaOf(map));

function joined(parts: Float32Array[]): Float32Array {
  const whole = new Float32Array(sum(parts.map(({ length }) => length)));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

export const withChannels = ({ name, maps }: Activations, channels: number[]): Activations => ({
  name,
  maps: maps.map(map => ({ data: joined(channels.map(channel => planeOf(map, channel))), dims: map.dims.with(1, channels.length) })),
});

/** A row for each channel with all its values, less their mean. */
export function centre(activations: Activations) {
  const channels = channelsOf(activations);
  const data = joined(channels.flatMap(channel => activations.maps.map(map => planeOf(map, channel))));
  const count = data.length / channels.length;
  const [means, variances] = [new Float64Array(channels.length), new Float64Array(channels.length)];
  for (const channel of channels) {
    const row = data.subarray(channel * count, (channel + 1) * count);
    let total = 0;
    let squares = 0;
    for (let i = 0; i < row.length; i++) total += row[i]!;
    const mean = total / count;
    for (let i = 0; i < row.length; i++) {
      const offset = (row[i]! -= mean);
      squares += offset * offset;
    }
    means[channel] = mean;
    variances[channel] = squares / count;
  }
  return { data, dims: [channels.length, count], means, variances };
}

export async function momentsOf(inputs: Activations, outputs: Activations): Promise<Moments> {
  const [x, y] = [centre(inputs), centre(outputs)];
  const [amongInputs, withOutputs] = await runEach(
    TIMES_TRANSPOSED,
    [x, y].map(b => ({ a: x, b }))
  );
  return { inputMeans: x.means, outputMeans: y.means, amongInputs: amongInputs!.data, withOutputs: withOutputs!.data };
}
