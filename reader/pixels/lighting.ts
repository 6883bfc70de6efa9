const BLOCK = 16;

/** The brightest value in each block, which is the paper's. */
function paperByBlock(grey: Float32Array, width: number): Float32Array {
  const paper = new Float32Array(grey.length / BLOCK ** 2).fill(1);
  for (let y = 0, i = 0; i < grey.length; y++) {
    const row = Math.floor(y / BLOCK) * (width / BLOCK);
    for (let x = 0; x < width; x++, i++) {
      const block = row + ((x / BLOCK) | 0);
      if (grey[i]! > paper[block]!) paper[block] = grey[i]!;
    }
  }
  return paper;
}

/** For each pixel along one side, the blocks on either side of it and the share of the second. */
function blendsAlong(pixels: number) {
  const lastBlock = pixels / BLOCK - 1;
  return Array.from({ length: pixels }, (_, pixel) => {
    const at = Math.max(0, Math.min(lastBlock, (pixel + 0.5) / BLOCK - 0.5));
    return { before: Math.floor(at), after: Math.ceil(at), share: at % 1 };
  });
}

/** Whitens the paper in place, so that shadows and a dark table leave the contrast to the ink. Sides are multiples of 16. */
export function evenLighting(grey: Float32Array, width: number): void {
  const paper = paperByBlock(grey, width);
  const blocksAcross = width / BLOCK;
  const columns = blendsAlong(width);
  const lift = new Float32Array(blocksAcross);
  let i = 0;
  for (const row of blendsAlong(grey.length / width)) {
    for (let block = 0; block < blocksAcross; block++) {
      lift[block] =
        255 - paper[row.before * blocksAcross + block]! * (1 - row.share) - paper[row.after * blocksAcross + block]! * row.share;
    }
    for (const { before, after, share } of columns) {
      grey[i] = Math.min(255, grey[i]! + lift[before]! * (1 - share) + lift[after]! * share);
      i++;
    }
  }
}
