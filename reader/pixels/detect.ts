import { best, median, sum } from '../statistics';
import { type Blob, blobsOf } from './blobs';
import type { Engine } from './engine';
import { evenLighting } from './lighting';
import { inkAndPaper, type Photo, toTensor } from './photo';
import { cornersOf, placeIn, pointIn, type Region, regionAround } from './region';

interface Detection {
  regions: Region[];
  /** The direction of the rows, up to a half turn. */
  angle: number;
  /** How many long lines run in that direction. */
  support: number;
  /** Whether the detector saw those lines level, and told them apart. */
  isSound: boolean;
  /** The size of the detector's input, over the photo's. */
  scale: number;
}

const SURVEY_PIXELS = 200_000;
const MOST_PIXELS = 900_000;
const LONGEST_SIDE = 2560;
const BLOCK = 32;
/** The detector's input is scaled so that a line's region is about this many pixels high. */
const LINE_PIXELS = 25;
/** The detector marks only a line's core, which grows by this share of its area over its half perimeter. */
const UNCLIP = 1.6;
/** A blob shows its own direction once it is this many times longer than thick. */
const LONG_BLOB = 4;
const MARGIN_LINES = 2.5;
const WORTH_RESCALING = 1.5;
/** Rows that the detector tells apart score above this. */
const CRISP = 0.95;
/** No till prints a row this many times longer than its core is thick. */
const LONGEST_ROW = 60;
/** The long lines that a coarse survey must find to be worth following. */
const LEAST_SUPPORT = { sound: 3, unsound: 5 };

const isLong = (blob: Blob) => blob.length > LONG_BLOB * blob.thickness;
const isParallel = (a: number, b: number) => Math.abs(Math.sin(a - b)) < 0.3;
const isLevel = (angle: number) => Math.abs(Math.sin(angle)) < Math.SQRT1_2;
const sideFor = (pixels: number) => Math.min(LONGEST_SIDE, Math.max(BLOCK, Math.round(pixels / BLOCK) * BLOCK));
const scaleFor = (view: Region, pixels: number) => Math.sqrt(pixels / (view.width * view.height));

/**
 * Rows a few pixels apart run together, and the detector then takes the columns of a fixed-pitch font for lines.
 * Those give themselves away by being faint, or as long as the paper.
 */
const areRows = (blobs: Blob[]) =>
  median(blobs.map(({ score }) => score)) > CRISP && median(blobs.map(({ length, thickness }) => length / thickness)) < LONGEST_ROW;

/** The direction that most long blobs share. Counting them, and not their length, keeps a banner down the margin from winning. */
function commonDirection(blobs: Blob[]) {
  const long = blobs.filter(isLong).slice(0, 300);
  const groups = long.map(({ angle }) => long.filter(other => isParallel(other.angle, angle)));
  const group = best(groups, ({ length }) => length) ?? [];
  const weighted = (part: (angle: number) => number) => sum(group.map(blob => blob.length * part(2 * blob.angle)));
  return { common: Math.atan2(weighted(Math.sin), weighted(Math.cos)) / 2, group };
}

async function detectIn(engine: Engine, photo: Photo, view: Region, scale: number): Promise<Detection> {
  const width = sideFor(view.width * scale);
  const height = sideFor(view.height * scale);
  const grey = photo.cut(view, width, height);
  evenLighting(grey, width);
  const blobs = blobsOf(await engine.detect(toTensor(grey, width, inkAndPaper(grey))));
  const [stepX, stepY] = [view.width / width, view.height / height];
  const onPhoto = (angle: number) => view.angle + Math.atan2(Math.sin(angle) * stepY, Math.cos(angle) * stepX);
  const { common, group } = commonDirection(blobs);
  const regions = blobs.map(blob => {
    // A line's angle is known up to a half turn, so take the one nearer to its neighbours'.
    const angle = isLong(blob) ? blob.angle + Math.PI * Math.round((common - blob.angle) / Math.PI) : common;
    const outline = blob.outline.map(({ x, y }) => pointIn(view, (x - width / 2) * stepX, (y - height / 2) * stepY));
    const core = regionAround(outline, onPhoto(angle));
    const coreHeight = core.height + stepY;
    const growth = (UNCLIP * core.width * coreHeight) / (core.width + coreHeight);
    return { ...core, width: core.width + growth, height: coreHeight + growth };
  });
  return { regions, angle: onPhoto(common), support: group.length, isSound: isLevel(common) && areRows(group), scale };
}

/** Finds where the print lies, at what angle and how large. The detector sees sideways print poorly, so it may try a quarter turn too. */
async function survey(engine: Engine, photo: Photo, pixels: number, enoughSupport: number): Promise<Detection> {
  const look = (angle: number) => {
    const view = regionAround(photo.corners, angle);
    return detectIn(engine, photo, view, scaleFor(view, pixels));
  };
  const portrait = photo.width > photo.height ? Math.PI / 2 : 0;
  const first = await look(portrait);
  if (first.isSound && first.support >= enoughSupport) return first;
  const second = await look(portrait + Math.PI / 2);
  return second.support > first.support ? second : first;
}

/** The band without the blocks of detector input that lie above or below `part`. */
function shortened(band: Region, part: Region, scale: number): Region {
  const block = (BLOCK * band.height) / sideFor(band.height * scale);
  const { down } = placeIn(band, part.centre);
  const spare = (offset: number) => block * Math.max(0, Math.floor(((band.height - part.height) / 2 + offset) / block));
  const [above, below] = [spare(down), spare(-down)];
  return { ...band, centre: pointIn(band, 0, (above - below) / 2), height: band.height - above - below };
}

/** Sees only the band where a survey found print, straightened, at the scale that suits it. */
async function detectInBand(engine: Engine, photo: Photo, { regions, angle, scale, isSound }: Detection): Promise<Detection> {
  const lineHeight = median(regions.map(({ height }) => height));
  const print = regionAround(regions.flatMap(cornersOf), angle);
  const whole = regionAround(photo.corners, angle);
  const offset = placeIn(whole, print.centre).along;
  const reach = print.width / 2 + MARGIN_LINES * lineHeight;
  const edge = (whole.width + lineHeight) / 2;
  const [left, right] = [Math.max(-edge, offset - reach), Math.min(edge, offset + reach)];
  const band = { ...whole, centre: pointIn(whole, (left + right) / 2, 0), width: right - left };
  const scaleToSuit = (height: number) => Math.min(LINE_PIXELS / height, scaleFor(band, MOST_PIXELS));
  // Unless the survey saw the print well enough, a mark far from the rest may have escaped it, and the band runs the photo's whole length.
  const wasSeenWell = isSound && scaleToSuit(lineHeight) <= WORTH_RESCALING * scale;
  const view = wasSeenWell
    ? shortened(band, { ...print, height: print.height + 2 * MARGIN_LINES * lineHeight }, scaleToSuit(lineHeight))
    : band;
  const detection = await detectIn(engine, photo, view, scaleToSuit(lineHeight));
  // The survey runs small print together, and so takes it for larger than it is.
  const betterScale = scaleToSuit(median(detection.regions.map(({ height }) => height)));
  return betterScale > WORTH_RESCALING * scaleToSuit(lineHeight) ? detectIn(engine, photo, band, betterScale) : detection;
}

/**
 * Finds the lines of text, all facing one way, which may be upside down. The first attempt rests on a coarse survey, which
 * cannot tell a long receipt's rows apart and may then be a quarter turn out. So it is offered only if the band bears it out,
 * and a second attempt, from a detailed survey, follows for whoever asks.
 */
export async function* attemptsAtLines(engine: Engine, photo: Photo): AsyncGenerator<Region[]> {
  const coarse = await survey(engine, photo, SURVEY_PIXELS, LEAST_SUPPORT.sound);
  const guess = coarse.support >= LEAST_SUPPORT[coarse.isSound ? 'sound' : 'unsound'] ? await detectInBand(engine, photo, coarse) : null;
  if (guess?.isSound) yield guess.regions;
  const detailed = await survey(engine, photo, MOST_PIXELS, 1);
  if (detailed.regions.length > 0) yield (await detectInBand(engine, photo, detailed)).regions;
}
