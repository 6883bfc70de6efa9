import { median } from '../statistics';
import type { Photo } from './photo';
import type { Region } from './region';

/** A line with the distance, in photo pixels, from one of its characters to the next. */
export interface PitchedRegion extends Region {
  pitch: number;
}

const SAMPLES_PER_HEIGHT = 48;
const ROWS = 12;
const MOST_COLUMNS = 1000;
/** The pitches that tills print, as shares of a line's height. */
const [NARROWEST, USUAL, WIDEST] = [0.2, 0.33, 0.62];
const SHORTEST_MEASURED = 3;
const LEAST_ECHO = 0.15;

/** How sharply the brightness stands out from its surroundings, column by column. */
function columnProfile(photo: Photo, region: Region, columns: number): number[] {
  const grey = photo.cut({ ...region, width: (columns * region.height) / SAMPLES_PER_HEIGHT, height: 0.7 * region.height }, columns, ROWS);
  const brightness = new Float32Array(columns);
  for (let i = 0; i < grey.length; i++) brightness[i % columns]! += grey[i]!;
  return Array.from({ length: columns - 4 }, (_, x) => brightness[x + 4]! + brightness[x + 3]! - brightness[x + 1]! - brightness[x]!);
}

/** Tills print at a fixed pitch, so a line echoes itself one character along. Null when it is too short or irregular to tell. */
function measurePitch(photo: Photo, region: Region): number | null {
  if (region.width < SHORTEST_MEASURED * region.height) return null;
  const profile = columnProfile(photo, region, Math.min(MOST_COLUMNS, Math.round((SAMPLES_PER_HEIGHT * region.width) / region.height)));
  const echoes = Array.from({ length: Math.ceil(WIDEST * SAMPLES_PER_HEIGHT) + 2 }, (_, lag) => {
    let echo = 0;
    for (let x = lag; x < profile.length; x++) echo += profile[x]! * profile[x - lag]!;
    return echo;
  });
  const shortest = Math.round(NARROWEST * SAMPLES_PER_HEIGHT);
  const strongest = Math.max(...echoes.slice(shortest));
  if (!(strongest > LEAST_ECHO * echoes[0]!)) return null;
  // Two characters along echoes nearly as well as one, so take the first strong peak.
  const lag = echoes.findIndex(
    (echo, at) => at >= shortest && echo >= 0.7 * strongest && echo >= echoes[at - 1]! && echo >= echoes[at + 1]!
  );
  return lag < 0 ? null : (lag * region.height) / SAMPLES_PER_HEIGHT;
}

const FEWEST_SIGHTINGS = 2;
const HALF_OR_LESS = 0.6;

/** Tells each line's pitch. The echo can mistake half a character for a whole one, so lines already read correct it. */
export class PitchGauge {
  private readonly measured: (number | null)[];
  private readonly usualHeight: number;
  private readonly sightings: number[] = [];

  constructor(
    photo: Photo,
    private readonly regions: Region[]
  ) {
    this.measured = regions.map(region => measurePitch(photo, region));
    this.usualHeight = median(regions.map(({ height }) => height));
  }

  /** Notes the pitch at which a line's characters were actually read. */
  saw(region: Region, pitch: number): void {
    if (!this.isLarge(region)) this.sightings.push(pitch);
  }

  pitched(index: number): PitchedRegion {
    const region = this.regions[index]!;
    const sighted = this.sightings.length >= FEWEST_SIGHTINGS ? median(this.sightings) : 0;
    // Reading overstates the pitch of crowded print, so it only settles whether an echo is a half or a whole.
    const whole = (echo: number) => (echo < HALF_OR_LESS * sighted ? 2 * echo : echo);
    const echoes = this.measured.filter(echo => echo !== null).map(whole);
    const usual = Math.min(median(echoes) || USUAL * this.usualHeight, sighted ? 1.1 * sighted : Infinity);
    const expected = usual * Math.min(1, (1.2 * region.height) / this.usualHeight);
    const own = whole(this.measured[index] ?? expected);
    return { ...region, pitch: Math.max(0.75 * expected, this.isLarge(region) && own > 1.6 * usual ? own : Math.min(own, usual)) };
  }

  private isLarge({ height }: Region): boolean {
    return height > 1.3 * this.usualHeight;
  }
}
