/** A LIKE pattern for any text that holds this one, whose own wildcards stay plain characters. */
export const containing = (typed: string) => `%${typed.replace(/[\\%_]/g, '\\$&')}%`;
