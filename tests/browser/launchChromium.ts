import { type Browser, chromium } from 'playwright-core';
import { findChromium } from '../support/installed';
import { WASM_FLAGS } from '../support/wasmFlags';

const FEATURES_OFF = '--disable-features=';
/** Even headless, every window would load its address bar's pop-ups and a spare renderer, which costs more than many a test. */
const UNSEEN_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'];

const executablePath = findChromium();

/** Chromium heeds only the last such switch, so ours must repeat Playwright's, which only a launch tells. */
async function featuresOffSwitch(): Promise<string> {
  const server = await chromium.launchServer({ executablePath, host: '127.0.0.1' });
  const playwrights = server.process().spawnargs.find(arg => arg.startsWith(FEATURES_OFF));
  await server.close();
  return [playwrights, ...UNSEEN_FEATURES].join(',');
}

let featuresOff: Promise<string> | undefined;

const fakeCamera = (file: string) => [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

export async function launchChromium(cameraFile?: string): Promise<Browser> {
  const args = [
    await (featuresOff ??= featuresOffSwitch()),
    `--js-flags=${WASM_FLAGS.join(' ')}`,
    ...(cameraFile ? fakeCamera(cameraFile) : []),
  ];
  return chromium.launch({ executablePath, args });
}
