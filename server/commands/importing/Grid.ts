/** Cells as text, before anything is known of their header. Each function gives at most `count` rows. */
export interface Grid {
  /** Of a workbook's sheet. */
  name?: string;
  /** A quick look, which never fails. */
  top(count: number): string[][];
  /** The rows that follow the first `skipped`. */
  below(skipped: number, count: number): string[][];
}
