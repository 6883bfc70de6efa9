import type { Caller } from '../access/Caller';
import type { Context } from '../context/Context';
import type { Database } from '../database/Database';
import type { Router } from '../http/Router';
import type { Job } from '../jobs/Job';

/** Who may be shown an image: anyone and any cache, anyone but no shared cache, this caller alone, or not this caller. */
export type MediaAudience = 'public' | 'publicForNow' | 'private' | null;

/** What one feature adds to the server. Every job, sweep and nightly step can run twice, or on two workers, without harm. */
export interface Feature {
  routes?(router: Router, ctx: Context): void;
  jobs?: Job<never>[];
  /** Looks, every few seconds, for work whose time has come. */
  sweep?(ctx: Context): Promise<void>;
  /** Runs once a day, after midnight in the programme's zone, and at start when that was missed. */
  nightly?(ctx: Context): Promise<void>;
  /** The rule for the images whose key starts with this kind and a hyphen. A kind without a rule is shown to nobody. */
  media?: Record<string, (ctx: Context, key: string, caller: Caller | null) => Promise<MediaAudience>>;
  /** Erases a member's personal data, and returns the keys of the images to remove. */
  erase?(tx: Database, memberId: string): Promise<string[]>;
  /** For `ledger verify`: a sentence for each stored total that disagrees with its rows. */
  verify?(ctx: Context): Promise<string[]>;
  /** Adds its part of the demo. Features are seeded in the order of FEATURES. */
  seedDemo?(ctx: Context): Promise<void>;
}
