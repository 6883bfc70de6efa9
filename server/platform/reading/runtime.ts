export function loadRuntime() {
  // The runtime's telemetry is on by default, and it reads this switch as it loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
}
