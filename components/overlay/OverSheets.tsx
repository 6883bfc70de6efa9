import { Fragment } from 'react';

/** Draws over every sheet. On a phone, coming after the OverlayHost is enough. */
export const OverSheets = Fragment;
