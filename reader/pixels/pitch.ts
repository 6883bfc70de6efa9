import { median, quantile } from '../statistics';
import type { Region } from './region';

/** A line with the distance, in photo pixels, from one of its characters to the next. */
export interface PitchedRegion extends Region {
  pitch: number;
}

/** The pitch of the narrowest till fonts, as a share of a line's height. */
const NARROW = 0.32;
const FEWEST_SIGHTINGS = 2;
/** Errs on the narrow side, which matters in proportional type: a strip too wide costs time, and one too narrow loses characters. */
const SIGHTING_QUANTILE = 0.25;
const LARGE = 1.3;

/** Learns a page's pitch from the lines read so far. Fonts differ twofold in it, and the recogniser's time goes by width. */
export class PitchGauge {
  private readonly usualHeight: number;
  private readonly sightings: number[] = [];
  private usualPitch: number;

  constructor(regions: Region[]) {
    this.usualHeight = median(regions.map(({ height }) => height));
    this.usualPitch = NARROW * this.usualHeight;
  }

  isLarge({ height }: Region): boolean {
    return height > LARGE * this.usualHeight;
  }

  /** Notes the pitch at which a line's characters were actually read. */
  record(region: Region, pitch: number): void {
    if (this.isLarge(region)) return;
    this.sightings.push(pitch);
    if (this.sightings.length >= FEWEST_SIGHTINGS) this.usualPitch = quantile(this.sightings, SIGHTING_QUANTILE);
  }

  /** Smaller print is narrower, but taller print often is not wider: tills double a total's height alone. */
  pitched(region: Region): PitchedRegion {
    return { ...region, pitch: this.usualPitch * Math.min(1, (LARGE * region.height) / this.usualHeight) };
  }
}
