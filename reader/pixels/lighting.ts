const BLOCK = 16;

/** The brightest value in each block, which is the paper's. */
function paperByBlock(grey: Uint8Array, width: number): Uint8Array {
  const paper = new Uint8Array(grey.length / BLOCK ** 2);
  for (let y = 0, i = 0; i < grey.length; y++) {
    const row = Math.floor(y / BLOCK) * (width / BLOCK);
    for (let block = row; block < row + width / BLOCK; block++) {
      let brightest = paper[block]!;
      for (const end = i + BLOCK; i < end; i++) if (grey[i]! > brightest) brightest = grey[i]!;
      paper[block] = brightest;
    }
  }
  return paper;
}

/** Brightens a row by each block's lift, in 256ths, blended from one block's middle to the next. */
function liftRow(row: Uint8Array, lifts: Int32Array): void {
  for (let block = 0, x = 0; block <= lifts.length; block++) {
    const from = lifts[Math.max(0, block - 1)]!;
    const step = ((lifts[Math.min(lifts.length - 1, block)]! - from) / BLOCK) | 0;
    const end = Math.min(row.length, block * BLOCK + BLOCK / 2);
    for (let lift = from + (step >> 1) + 128; x < end; x++, lift += step) {
      const lifted = row[x]! + (lift >> 8);
      // Stops at 255 without a branch, which paper's grain would make unpredictable.
      row[x] = lifted | -(lifted >> 8);
    }
  }
}

/** Whitens the paper in place, so that shadows and a dark table leave the contrast to the ink. Sides are multiples of 16. */
export function evenLighting(grey: Uint8Array, width: number): void {
  const paper = paperByBlock(grey, width);
  const [blocksAcross, height] = [width / BLOCK, grey.length / width];
  const lifts = new Int32Array(blocksAcross);
  for (let y = 0; y < height; y++) {
    const place = Math.max(0, Math.min(height / BLOCK - 1, (y + 0.5) / BLOCK - 0.5));
    const [above, below, share] = [Math.floor(place) * blocksAcross, Math.ceil(place) * blocksAcross, place % 1];
    for (let block = 0; block < blocksAcross; block++)
      lifts[block] = 256 * (255 - paper[above + block]! * (1 - share) - paper[below + block]! * share);
    liftRow(grey.subarray(y * width, (y + 1) * width), lifts);
  }
}
