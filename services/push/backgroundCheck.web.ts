/** A closed page runs nothing. */
export const keepCheckingInBackground = async () => undefined;
