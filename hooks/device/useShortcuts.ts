/** By the key's lower-case character. */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** Phones have no keyboard shortcuts; the web has. */
export const useShortcuts: (shortcuts: Shortcuts, options?: { isInDialog?: boolean }) => void = () => undefined;
