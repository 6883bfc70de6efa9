import type { Sections } from './sections';

/** Enough of each item to know the same purchase again, and little enough that two photos of it read alike. */
export const itemRowsOf = ({ items }: Sections) => items.map(({ label, value }) => `${/[A-Z]/.exec(label)?.[0] ?? ''}${value}`);
