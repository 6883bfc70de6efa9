import type { TextLine } from '../lines';

/** A value, how sure of it the rules are (0 to 1), and the lines that it was read from. */
export interface ParsedField<Value> {
  value: Value;
  confidence: number;
  lines: TextLine[];
}
