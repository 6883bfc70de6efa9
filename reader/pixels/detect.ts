import { median } from '../statistics';
import { blobsOf, type Blob } from './blobs';
import { evenLighting } from './lighting';
import type { Engine } from './engine';
import { inkAndPaper, toTensor, type Photo } from './photo';
import { cornersOf, pointIn, regionAround, type Region } from './region';

const SURVEY_PIXELS = 160_000;
const MOST_PIXELS = 700_000;
/** The detector's input is scaled so that a line's region is about this many pixels high. */
const LINE_PIXELS = 28;
/** The detector marks only a line's core, which grows by this share of its area over its perimeter. */
const UNCLIP = 1.6;
/** A blob shows its own direction once it is this many times longer than thick. */
const LONG_BLOB = 4;
const MARGIN_LINES = 2;
const FEWEST_SURVEYED_LINES = 4;

const isLong = (blob: Blob) => blob.length > LONG_BLOB * blob.thickness;
const sideFor = (pixels: number) => Math.max(32, Math.round(pixels / 32) * 32);

/** The direction, up to a half turn, that most of the text's length runs in. */
function commonAngle(blobs: Blob[]): number {
  const long = blobs.filter(isLong);
  const sum = (part: (angle: number) => number) => long.reduce((total, blob) => total + blob.length * part(2 * blob.angle), 0);
  return Math.atan2(sum(Math.sin), sum(Math.cos)) / 2;
}

async function detectIn(engine: Engine, photo: Photo, view: Region, scale: number) {
  const width = sideFor(view.width * scale);
  const height = sideFor(view.height * scale);
  const grey = photo.cut(view, width, height);
  evenLighting(grey, width);
  const blobs = blobsOf(await engine.detect(toTensor(grey, width, inkAndPaper(grey))));
  const [stepX, stepY] = [view.width / width, view.height / height];
  const onPhoto = (angle: number) => view.angle + Math.atan2(Math.sin(angle) * stepY, Math.cos(angle) * stepX);
  const common = commonAngle(blobs);
  const regions = blobs.map(blob => {
    // A line's angle is known up to a half turn, so take the one nearer to its neighbours'.
    const angle = isLong(blob) ? blob.angle + Math.PI * Math.round((common - blob.angle) / Math.PI) : common;
    const outline = blob.outline.map(({ x, y }) => pointIn(view, (x - width / 2) * stepX, (y - height / 2) * stepY));
    const core = regionAround(outline, onPhoto(angle));
    const coreHeight = core.height + stepY;
    const growth = (UNCLIP * core.width * coreHeight) / (core.width + coreHeight);
    return { ...core, width: core.width + growth, height: coreHeight + growth };
  });
  return { regions, angle: onPhoto(common) };
}

const scaleFor = (view: Region, pixels: number) => Math.sqrt(pixels / (view.width * view.height));

/**
 * Finds the lines of text, all facing one way, which may be upside down. A coarse survey finds where the print lies,
 * at what angle and how large; the real pass then sees only that part, straightened, at the scale that suits it.
 */
export async function detectLines(engine: Engine, photo: Photo): Promise<Region[]> {
  const whole: Region = { centre: { x: photo.width / 2, y: photo.height / 2 }, width: photo.width, height: photo.height, angle: 0 };
  let survey = await detectIn(engine, photo, whole, scaleFor(whole, SURVEY_PIXELS));
  if (survey.regions.length < FEWEST_SURVEYED_LINES) survey = await detectIn(engine, photo, whole, scaleFor(whole, MOST_PIXELS));
  if (survey.regions.length === 0) return [];

  const lineHeight = median(survey.regions.map(region => region.height));
  const print = regionAround(survey.regions.flatMap(cornersOf), survey.angle);
  const margin = 2 * MARGIN_LINES * lineHeight;
  const view = { ...print, width: print.width + margin, height: print.height + 2 * margin };
  return (await detectIn(engine, photo, view, Math.min(LINE_PIXELS / lineHeight, scaleFor(view, MOST_PIXELS)))).regions;
}
