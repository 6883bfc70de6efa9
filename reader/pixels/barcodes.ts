import type * as ZXing from 'zxing-wasm/reader';
import { lineAsInBarcodes } from '../fields/barcodeNumber';
import { likelyNumbers } from '../fields/numbers';
import type { Receipt } from '../fields/receipt';
import type { Engine } from './engine';
import type { Photo } from './photo';
import { regionAround } from './region';
import { isInDoubt } from './reread';
import type { ScannedLine } from './scan';

/** The kinds that tills print their own numbers in. EAN and UPC are for products. */
const OPTIONS: ZXing.ReaderOptions = {
  formats: ['Code128', 'Code39', 'Code93', 'ITF', 'QRCode'],
  tryRotate: false,
  tryInvert: false,
  tryDownscale: false,
};

/** Starts zxing-wasm from our own copy of its binary, which it would otherwise fetch from a CDN. */
export async function barcodeReader(
  zxing: Pick<typeof ZXing, 'prepareZXingModule' | 'readBarcodes'>,
  wasmBinary: ArrayBuffer
): Promise<Engine['readBarcodes']> {
  await zxing.prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
  return async ({ width, height, data }) => {
    // It takes grey pixels only as a file, and a PGM file is no more than a header before them.
    const file = new Blob([`P5 ${width} ${height} 255\n`, new Uint8Array(data)]);
    return (await zxing.readBarcodes(file, OPTIONS)).map(({ text }) => text);
  };
}

/** Bars are read along the rows, so the photo is straightened first. */
function barcodesOn(engine: Engine, photo: Photo, angle: number): Promise<string[]> {
  const view = regionAround(photo.corners, angle);
  const [width, height] = [Math.round(view.width), Math.round(view.height)];
  return engine.readBarcodes({ width, height, data: photo.cut(view, width, height) });
}

/** The lines, with each number that is still in doubt spelt as a barcode or QR code repeats it. Clear print is never overruled. */
export async function settledByBarcodes(engine: Engine, photo: Photo, lines: ScannedLine[], { numbers, layout }: Receipt) {
  const likely = likelyNumbers(numbers);
  const doubtedOn = (line: ScannedLine) => (isInDoubt(line) ? likely.find(number => number.lines.includes(line))?.value : undefined);
  const firstDoubted = lines.find(doubtedOn);
  if (!firstDoubted) return lines;

  const barcodes = await barcodesOn(engine, photo, firstDoubted.region.angle);
  return lines.map((line): ScannedLine => {
    const read = doubtedOn(line);
    const row = layout.rows.find(({ lines }) => lines.includes(line))?.lines;
    const text = read && lineAsInBarcodes(line.text, read, barcodes, row?.[row.indexOf(line) + 1]?.text);
    return text ? { ...line, text, isSettled: true } : line;
  });
}
