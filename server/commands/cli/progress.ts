const PROGRESS_INTERVAL_MS = 2_000;

/** Prints how far a long command has come, every two seconds at most. */
export function progressPrinter<Done>(describe: (done: Done) => string): (done: Done) => void {
  let printedAt = Date.now();
  return done => {
    if (Date.now() - printedAt < PROGRESS_INTERVAL_MS) return;
    printedAt = Date.now();
    process.stderr.write(`${describe(done)} so far…\n`);
  };
}
