export interface Point {
  x: number;
  y: number;
}

/** Photo pixels, clockwise from the text's own top left. */
export type Corners = [Point, Point, Point, Point];

export interface TextLine {
  text: string;
  corners: Corners | null;
  /** From 0 to 1. ML Kit gives none. */
  confidence?: number;
}

/** The text of one photo. Lines may come in any order and lie at any angle. */
export interface Page {
  width: number;
  height: number;
  lines: TextLine[];
}

/** Bounds the work on one photo. It is enough for 120 rows of five columns. */
export const MOST_LINES = 600;

/** The confidence of the least certain of these lines. */
export const legibilityOf = (lines: TextLine[]) => Math.min(1, ...lines.map(({ confidence = 1 }) => confidence));
