import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import * as zxing from 'zxing-wasm/reader';
import { barcodeReader } from '../../../reader/pixels/barcodes';
import { type Engine, onnxEngine } from '../../../reader/pixels/engine';

/** The unpacked size of everything downloaded, set by the build. A gzipped response's headers do not tell it. */
declare const DOWNLOAD_BYTES: number;

/** The rest of the progress bar is for starting the models. */
const DOWNLOAD_SHARE = 0.95;

async function download(url: string, onBytes: (count: number) => void): Promise<ArrayBuffer> {
  const response = await fetch(url);
  if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}`);
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      onBytes(chunk.length);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(counter)).arrayBuffer();
}

export async function loadEngine(onProgress: (fraction: number) => void): Promise<Engine> {
  let received = 0;
  let percent = 0;
  const count = (bytes: number) => {
    received += bytes;
    const reached = Math.floor(100 * DOWNLOAD_SHARE * Math.min(1, received / DOWNLOAD_BYTES));
    if (reached > percent) onProgress((percent = reached) / 100);
  };
  const [runtime, detector, recognizer, slimRecognizer, alphabet, decoder] = await Promise.all([
    download('/reading/ort-wasm-simd-threaded.wasm', count),
    download('/models/detect.onnx', count),
    download('/models/recognize.onnx', count),
    download('/models/glance.onnx', count),
    download('/models/alphabet.json', count),
    download('/reading/zxing_reader.wasm', count),
  ]);

  env.wasm.wasmBinary = runtime;
  env.wasm.wasmPaths = '/reading/';
  // On a cross-origin isolated page the runtime takes half the cores, up to four. Elsewhere it uses one thread.
  const detect = await InferenceSession.create(detector);
  const recognize = await InferenceSession.create(recognizer);
  const glance = await InferenceSession.create(slimRecognizer);
  const readBarcodes = await barcodeReader(zxing, decoder);
  onProgress(1);
  return onnxEngine({ Tensor }, { detect, recognize, glance, readBarcodes, alphabet: (await new Response(alphabet).json()) as string[] });
}
