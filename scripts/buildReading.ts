// Writes dist/reading/: the web app's reading worker and the WebAssembly runtime that it loads. It needs dist/models/.
import { readFileSync, statSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { writeServed } from './writeServed';

const RUNTIME = 'ort-wasm-simd-threaded';
const BARCODE_DECODER = 'dist/reading/zxing_reader.wasm';
const MODELS = ['detect.onnx', 'glance.onnx', 'recognize.onnx', 'alphabet.json'];

for (const file of [`${RUNTIME}.mjs`, `${RUNTIME}.wasm`])
  writeServed(`dist/reading/${file}`, readFileSync(`node_modules/onnxruntime-web/dist/${file}`));

// The voucher scanner loads it too.
writeServed(BARCODE_DECODER, readFileSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm'));

const downloads = [`dist/reading/${RUNTIME}.wasm`, BARCODE_DECODER, ...MODELS.map(model => `dist/models/${model}`)];
const { outputFiles } = buildSync({
  entryPoints: ['services/reading/worker/worker.ts'],
  outdir: 'dist/reading',
  bundle: true,
  minify: true,
  format: 'esm',
  target: 'es2022',
  // The runtime's threads start from its own small script, not from a second copy of the worker.
  conditions: ['onnxruntime-web-use-extern-wasm'],
  define: { DOWNLOAD_BYTES: String(downloads.reduce((sum, file) => sum + statSync(file).size, 0)) },
  write: false,
});
for (const { path, contents } of outputFiles) writeServed(path, contents);
