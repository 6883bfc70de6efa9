import { runInThisContext } from 'node:vm';

/** onnxruntime for use inside Jest, whose sandbox has another Float32Array than the one the native addon returns. */
export function loadOnnxRuntime(): typeof import('onnxruntime-node') {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  globalThis.Float32Array = runInThisContext('Float32Array');
  return require('onnxruntime-node');
}
