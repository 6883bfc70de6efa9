/** A code counts as shown anew once it has been out of sight this long. */
const OUT_OF_SIGHT_MS = 3_000;

/** A scanner reports a code many times a second. The gate lets it through once each time that it is held up. */
export function createScanGate(now: () => number = Date.now) {
  let last: { code: string; seenAt: number } | null = null;
  return function isNewScan(code: string, isBusy: boolean): boolean {
    const isStillInSight = code === last?.code && now() - last.seenAt < OUT_OF_SIGHT_MS;
    const isAdmitted = !isBusy && !isStillInSight;
    if (isAdmitted || code === last?.code) last = { code, seenAt: now() };
    return isAdmitted;
  };
}
