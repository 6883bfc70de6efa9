import type * as native from './readerFocus';

export const lastPressed: typeof native.lastPressed = { control: { current: null } };

/** A browser's screen reader follows the keyboard's focus. */
export const moveReaderTo: typeof native.moveReaderTo = () => undefined;
