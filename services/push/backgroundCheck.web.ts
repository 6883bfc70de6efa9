export const RUNS_WHILE_HIDDEN = true;

/** A closed page runs nothing. */
export const keepCheckingInBackground = async () => undefined;
