import { claimPhotos } from '../../repositories/claimPhotos';
import { claimRows } from '../../repositories/claimRows';
import { log } from '../../utils/log';
import { ClaimQueue } from './ClaimQueue';
import { findClaim, sendClaim } from './sendClaim';

/** The app's one queue. */
export const uploads = new ClaimQueue({
  rows: claimRows,
  photos: claimPhotos,
  send: sendClaim,
  find: findClaim,
  now: () => Date.now(),
  random: Math.random,
  schedule(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
  report: error => log.warn('The upload queue could not use its storage', error),
});
