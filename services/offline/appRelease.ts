/** A phone's app is installed, and updated, by its store. */
export const appRelease = {
  /** Stores the app for offline use, or a newer release of it. */
  keep: async (): Promise<void> => undefined,
  /** Calls back when a release newer than the running one is stored, with the function that starts it. */
  onNewer:
    (_listener: (start: () => void) => void): (() => void) =>
    () =>
      undefined,
};
