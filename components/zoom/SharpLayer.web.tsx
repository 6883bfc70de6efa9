/** A browser draws a scaled SVG afresh by itself. */
export const SharpLayer = () => null;
