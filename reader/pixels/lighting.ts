const BLOCK = 16;

/** The brightest value in each block, which is the paper's. */
function paperByBlock(grey: Float32Array, width: number): Float32Array {
  const paper = new Float32Array(grey.length / BLOCK ** 2).fill(1);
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

/** For each pixel along one side, the blocks on either side of it and the share of the second. */
function blendsAlong(pixels: number) {
  const lastBlock = pixels / BLOCK - 1;
  const places = Float64Array.from({ length: pixels }, (_, pixel) => Math.max(0, Math.min(lastBlock, (pixel + 0.5) / BLOCK - 0.5)));
  return { before: Int32Array.from(places, Math.floor), after: Int32Array.from(places, Math.ceil), share: places.map(at => at % 1) };
}

type Blends = ReturnType<typeof blendsAlong>;

function liftRow(row: Float32Array, lift: Float32Array, { before, after, share }: Blends): void {
  for (let x = 0; x < row.length; x++) {
    const lifted = row[x]! + lift[before[x]!]! * (1 - share[x]!) + lift[after[x]!]! * share[x]!;
    row[x] = lifted > 255 ? 255 : lifted;
  }
}

/** Whitens the paper in place, so that shadows and a dark table leave the contrast to the ink. Sides are multiples of 16. */
export function evenLighting(grey: Float32Array, width: number): void {
  const paper = paperByBlock(grey, width);
  const blocksAcross = width / BLOCK;
  const columns = blendsAlong(width);
  const lift = new Float32Array(blocksAcross);
  const { before, after, share } = blendsAlong(grey.length / width);
  for (let y = 0; y < share.length; y++) {
    const [above, below] = [before[y]! * blocksAcross, after[y]! * blocksAcross];
    for (let block = 0; block < blocksAcross; block++)
      lift[block] = 255 - paper[above + block]! * (1 - share[y]!) - paper[below + block]! * share[y]!;
    liftRow(grey.subarray(y * width, (y + 1) * width), lift, columns);
  }
}
