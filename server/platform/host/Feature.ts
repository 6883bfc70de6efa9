import type { SQL } from 'drizzle-orm';
import type { Caller } from '../access/Caller';
import type { Context } from '../context/Context';
import type { Database } from '../database/Database';
import type { Identify } from '../http/authorize';
import type { Router } from '../http/Router';
import type { Job } from '../jobs/Job';

/** Who may be shown an image: anyone and any cache, anyone but no shared cache, this caller alone, or not this caller. */
export type MediaAudience = 'public' | 'publicForNow' | 'private' | null;

/** A gauge, or a counter when its name ends in `_total`. A sample's other fields are its labels. */
export interface Metric {
  name: string;
  help: string;
  samples: { value: number; [label: string]: string | number }[];
}

/** Work whose time may come at any moment. One query every two seconds asks `hasWork` of all of them. */
export interface Sweep {
  hasWork(ctx: Context): SQL;
  run(ctx: Context): Promise<unknown>;
}

/** What one feature adds to the server. Every job, sweep and nightly step can run twice, or on two workers, without harm. */
export interface Feature {
  /** `all` is every feature, for one whose work is to call the others' hooks. */
  routes?(router: Router, ctx: Context, all: Feature[]): void;
  jobs?: Job<never>[];
  /** Runs as each process that takes jobs starts. */
  start?(ctx: Context): Promise<void>;
  sweeps?: Sweep[];
  /** Runs once a day, after midnight in the programme's zone, and at start when that was missed. */
  nightly?(ctx: Context, all: Feature[]): Promise<void>;
  /** Ends each night, by deleting what is too old to keep. No rewind brings that back, so its `ctx.now()` leaves out a gap that is still in doubt. */
  prune?(ctx: Context, all: Feature[]): Promise<void>;
  /** Runs when the clock has been put back from `believed`, to undo what was done for a time that has not come after all. */
  rewind?(ctx: Context, believed: Date): Promise<void>;
  /** The rule for the images whose key starts with this kind and a hyphen. A kind without a rule is shown to nobody. */
  media?: Record<string, (ctx: Context, key: string, caller: Caller | null) => Promise<MediaAudience>>;
  /** The keys of the artwork that its records name. Other artwork is removed in time. */
  artwork?(db: Database): Promise<(string | null)[]>;
  /** The keys of the claims' photos that it still needs, however old they are. */
  heldPhotos?(ctx: Context): Promise<(string | null)[]>;
  /** Erases a member's personal data, and returns the keys of the images to remove. */
  erase?(tx: Database, memberId: string): Promise<string[]>;
  /** Its figures for `/metrics`. */
  metrics?(ctx: Context): Promise<Metric[]>;
  /** For `ledger verify`: a sentence for each stored total that disagrees with its rows. */
  verify?(ctx: Context): Promise<string[]>;
}

/** What the platform is given to run. It knows no feature by name. */
export interface Application {
  features: Feature[];
  identify: Identify;
}

export const verifyAll = async (ctx: Context, features: Feature[]) =>
  (await Promise.all(features.map(feature => feature.verify?.(ctx) ?? []))).flat();
