import { Fragment } from 'react';

/** The page's body is the host. */
export const OverlayHost = Fragment;
