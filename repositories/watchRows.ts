/** Calls back when another window changes a stored row with that prefix, which happens only in a browser. */
export const watchRows =
  (_prefix: string, _onChange: () => void): (() => void) =>
  () =>
    undefined;
