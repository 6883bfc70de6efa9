import type * as native from './linkSource';

/** In a browser a link loads the page afresh, and React Navigation reads the address by itself. */
export const isLinkWaiting: typeof native.isLinkWaiting = () => false;
export const linkSource: typeof native.linkSource = {};
