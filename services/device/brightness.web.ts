import type * as native from './brightness';

/** A page has no say in the screen's brightness. */
export const brighten: typeof native.brighten = async () => async () => undefined;
