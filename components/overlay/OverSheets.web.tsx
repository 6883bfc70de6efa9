import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** One above react-native-web's Modal. */
const LAYER = { position: 'fixed', top: 0, left: 0, right: 0, zIndex: 10_000 } as const;

export const OverSheets = ({ children }: { children: ReactNode }) => createPortal(<div style={LAYER}>{children}</div>, document.body);
